import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import FormPreview from "~/containers/FormPreview";
import useHeaderOptions from "~/hooks/useHeaderOptions";

export default function AdminTemplatePreview({ route }) {
  const { name, fields } = route.params;
  const { t } = useTranslation();
  useHeaderOptions({ subtitle: name });

  const labelledFields = fields.map((field) => ({
    ...field,
    label: field.label || t("admin.template.untitledField"),
    options: [...new Set(field.options)],
  }));

  return (
    <Screen isScrollable testID="admin-template-preview">
      {fields.length === 0 ? (
        <EmptyState
          icon="form-select"
          title={t("admin.template.noFieldsTitle")}
          message={t("admin.template.noPreview")}
        />
      ) : (
        <>
          <Banner
            isRounded
            tone="primary"
            icon="eye-outline"
            message={t("admin.template.previewHint")}
          />
          <FormPreview fields={labelledFields} />
        </>
      )}
    </Screen>
  );
}
