import normalizeTemplate from "@crewline/functions/domain/company/normalizeTemplate";
import { MAX_TEMPLATE_NAME_LENGTH } from "@crewline/functions/domain/forms/limits";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import FormTextField from "~/components/FormTextField";
import AdminEditor from "~/containers/AdminEditor";
import ArchiveButton from "~/containers/AdminEditor/ArchiveButton";
import useEditorForm from "~/containers/AdminEditor/useEditorForm";
import useActions from "~/hooks/useActions";
import useErrorMessage from "~/hooks/useErrorMessage";
import useHeaderOptions from "~/hooks/useHeaderOptions";

import createTemplateResolver from "./createTemplateResolver";
import FieldList from "./FieldList";

const EMPTY_TEMPLATE = { name: "", fields: [] };

/** Edits `template`, or a new one that starts as `draft`. */
export default function TemplateBuilder({ template, draft = EMPTY_TEMPLATE }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveTemplate } = useActions("admin");
  const [expandedKey, setExpandedKey] = useState(null);
  const form = useEditorForm({
    resolver: createTemplateResolver(useErrorMessage()),
    defaultValues: normalizeTemplate(template ?? draft),
    onInvalid: expandInvalidField,
    async onSave(values) {
      await saveTemplate({ ...template, ...values });
      return t("admin.template.saved");
    },
  });
  const { errors } = form.formState;

  function findInvalidIndex(formErrors) {
    return form
      .getValues("fields")
      .findIndex((_, index) => formErrors.fields?.[index]);
  }

  function expandInvalidField(formErrors) {
    const index = findInvalidIndex(formErrors);
    if (index >= 0) {
      setExpandedKey(form.getValues(`fields.${index}.key`));
    }
  }

  function openPreview() {
    navigation.navigate(
      "AdminTemplatePreview",
      normalizeTemplate(form.getValues()),
    );
  }

  function openCopy() {
    const { name, fields } = normalizeTemplate(form.getValues());
    const copyName = t("admin.template.copyName", { name }).slice(
      0,
      MAX_TEMPLATE_NAME_LENGTH,
    );
    navigation.replace("AdminTemplate", { draft: { name: copyName, fields } });
  }

  useHeaderOptions({
    title: t(template ? "admin.template.editTitle" : "admin.template.newTitle"),
    actions: [
      {
        icon: "eye-outline",
        label: t("admin.template.preview"),
        onPress: openPreview,
        testID: "preview-template",
      },
    ],
  });

  /** The invalid part can be scrolled out of view, so the footer names it. */
  function getFooterError() {
    const index = findInvalidIndex(errors);
    const fieldError =
      index >= 0
        ? t("admin.template.fixField", {
            label:
              form.getValues(`fields.${index}.label`).trim() ||
              t("admin.template.untitledField"),
          })
        : undefined;
    return form.formError ?? errors.fields?.root?.message ?? fieldError;
  }

  return (
    <AdminEditor
      form={form}
      submitLabel={t("admin.template.save")}
      error={getFooterError()}
      testID="admin-template"
    >
      {template?.archived ? (
        <Banner
          isRounded
          icon="archive-outline"
          message={t("admin.templates.archived")}
        />
      ) : null}
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t("admin.template.name")}
          placeholder={t("admin.template.namePlaceholder")}
          helperText={template ? t("admin.template.editHint") : undefined}
          maxLength={MAX_TEMPLATE_NAME_LENGTH}
          autoFocus={!template}
          testID="template-name"
        />
      </Card>
      <FieldList
        form={form}
        expandedKey={expandedKey}
        onExpand={setExpandedKey}
      />
      {template ? (
        <ButtonRow>
          <Button
            variant="text"
            icon="content-copy"
            label={t("admin.template.duplicate")}
            onPress={openCopy}
            testID="duplicate-template"
          />
          <ArchiveButton
            subject="templates"
            name={template.name}
            document={template}
            form={form}
            onSave={saveTemplate}
          />
        </ButtonRow>
      ) : null}
    </AdminEditor>
  );
}
