import { FIELD_TYPES } from "@crewline/functions/domain/forms/fieldTypes";
import { MAX_FIELD_COUNT } from "@crewline/functions/domain/forms/limits";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ActionSheet from "~/components/ActionSheet";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import { useToast } from "~/components/FeedbackProvider";
import Text from "~/components/Text";
import createId from "~/lib/createId";

import FieldCard from "./FieldCard";
import FIELD_ICONS from "./fieldIcons";

/** `expandedKey` is the key of the field whose editor is open. */
export default function FieldList({ form, expandedKey, onExpand }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fields, append, insert, move, remove } = useFieldArray({
    control: form.control,
    name: "fields",
  });
  const [isChoosingType, setIsChoosingType] = useState(false);

  function addField(type) {
    // Answers are stored by key, so it never changes with the label or position.
    const key = createId();
    append(
      {
        key,
        label: "",
        type,
        required: false,
        options: type === "choice" ? ["", ""] : [],
      },
      { shouldFocus: false },
    );
    onExpand(key);
  }

  function removeField(index) {
    const field = form.getValues(`fields.${index}`);
    remove(index);
    showToast(t("admin.template.fieldRemoved"), {
      action: {
        label: t("common.undo"),
        onPress: () =>
          insert(Math.min(index, form.getValues("fields").length), field),
      },
    });
  }

  return (
    <>
      {fields.length === 0 ? (
        <EmptyState
          isCompact
          icon="form-select"
          title={t("admin.template.noFieldsTitle")}
          message={t("admin.template.noFieldsMessage")}
        />
      ) : null}
      {fields.map(({ id, key }, index) => (
        <FieldCard
          key={id}
          control={form.control}
          index={index}
          count={fields.length}
          errors={form.formState.errors.fields?.[index]}
          isExpanded={key === expandedKey}
          onToggle={() => onExpand(key === expandedKey ? null : key)}
          onMove={(newIndex) => move(index, newIndex)}
          onRemove={() => removeField(index)}
        />
      ))}
      {fields.length < MAX_FIELD_COUNT ? (
        <Button
          variant="tonal"
          icon="plus"
          label={t("admin.template.addField")}
          onPress={() => setIsChoosingType(true)}
          testID="add-field"
        />
      ) : (
        <Text variant="caption" align="center">
          {t("errors.tooManyFields", { maxCount: MAX_FIELD_COUNT })}
        </Text>
      )}
      <ActionSheet
        isOpen={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        title={t("admin.template.addField")}
        actions={FIELD_TYPES.map((type) => ({
          label: t(`admin.template.type.${type}`),
          description: t(`admin.template.typeHint.${type}`),
          icon: FIELD_ICONS[type],
          onPress: () => addField(type),
          testID: `field-type-${type}`,
        }))}
      />
    </>
  );
}
