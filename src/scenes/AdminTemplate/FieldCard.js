import { MAX_LABEL_LENGTH } from "@crewline/functions/domain/forms/limits";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Divider from "~/components/Divider";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import MoveButtons from "~/components/MoveButtons";
import SwitchRow from "~/components/SwitchRow";
import { createThemedStyles } from "~/theme";

import FIELD_ICONS from "./fieldIcons";
import OptionsEditor from "./OptionsEditor";

/** One field of the template: a summary row, and its editor while `isExpanded`. */
export default function FieldCard({
  control,
  index,
  count,
  errors,
  isExpanded,
  onToggle,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = `fields.${index}`;
  const { type, label } = useWatch({ control, name: path });
  const { field: requiredField } = useController({
    control,
    name: `${path}.required`,
  });
  const typeName = t(`admin.template.type.${type}`);
  const title = label.trim() || t("admin.template.untitledField");

  return (
    <Card
      isHighlighted={isExpanded}
      hasError={Boolean(errors)}
      testID={`field-card-${index}`}
    >
      <ListRow
        icon={FIELD_ICONS[type]}
        title={title}
        titleColor={label.trim() ? undefined : "secondary"}
        subtitle={
          requiredField.value
            ? t("admin.template.requiredType", { typeName })
            : typeName
        }
        trailing={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            color="secondary"
          />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded ? (
        <>
          <FormTextField
            control={control}
            name={`${path}.label`}
            label={t("admin.template.label")}
            maxLength={MAX_LABEL_LENGTH}
            autoFocus={label === ""}
            testID="field-label"
          />
          {type === "choice" ? (
            <OptionsEditor control={control} name={`${path}.options`} />
          ) : null}
          <SwitchRow
            title={t("admin.template.required")}
            value={requiredField.value}
            onValueChange={requiredField.onChange}
            testID="field-required"
          />
          <Divider />
          <View style={styles.actions}>
            <MoveButtons
              name={title}
              index={index}
              count={count}
              onMove={onMove}
            />
            <Button
              variant="dangerText"
              isCompact
              icon="trash-can-outline"
              label={t("common.remove")}
              onPress={onRemove}
              testID="remove-field"
            />
          </View>
        </>
      ) : (
        <FieldError message={Object.values(errors ?? {})[0]?.message} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
