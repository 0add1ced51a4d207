import {
  STATUS_KINDS,
  STATUS_SCHEMA,
} from "@crewline/functions/domain/company/statuses";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Field from "~/components/Field";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import RadioRow from "~/components/RadioRow";
import { WORK_KIND_APPEARANCE } from "~/components/statusAppearance";
import useSchemaForm from "~/hooks/useSchemaForm";

export default function StatusForm({
  status = { name: "", kind: "work" },
  onSave,
  onRemove,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: STATUS_SCHEMA,
    defaultValues: status,
    fieldsByReason: { duplicateStatus: "name" },
    onSubmit: onSave,
  });
  const { field: kindField } = useController({
    control: form.control,
    name: "kind",
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t("admin.statuses.name")}
        invalidMessage={t("admin.statuses.invalidName")}
        maxLength={STATUS_SCHEMA.properties.name.maxLength}
        testID="status-name"
      />
      <Field label={t("admin.statuses.kind")}>
        <View role="radiogroup">
          {STATUS_KINDS.map((kind) => (
            <RadioRow
              key={kind}
              {...WORK_KIND_APPEARANCE[kind]}
              title={t(`common.workKind.${kind}`)}
              subtitle={t(`admin.statuses.kindHint.${kind}`)}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
              testID={`status-kind-${kind}`}
            />
          ))}
        </View>
      </Field>
      <FieldError message={form.formError} />
      <Button
        label={t("common.save")}
        onPress={form.submitForm}
        testID="save-status"
      />
      {onRemove ? (
        <Button
          variant="dangerText"
          label={t("admin.statuses.remove")}
          onPress={onRemove}
          testID="remove-status"
        />
      ) : null}
    </>
  );
}
