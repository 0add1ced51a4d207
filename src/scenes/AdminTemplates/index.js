import { useTranslation } from "react-i18next";

import AdminList from "~/containers/AdminList";
import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import { getFormTemplatesQuery } from "~/network/queries/catalog";

const ICON = "file-document-edit-outline";

export default function AdminTemplates({ navigation }) {
  const { t } = useTranslation();
  const result = useDocuments(getFormTemplatesQuery(useCompany().id));

  function getRowProps({ id, name, fields, archived }) {
    return {
      icon: ICON,
      tone: archived ? "neutral" : "primary",
      title: name,
      subtitle: t("admin.templates.summary", {
        count: fields.length,
        requiredCount: fields.filter(({ required }) => required).length,
      }),
      onPress: () => navigation.navigate("AdminTemplate", { templateId: id }),
    };
  }

  return (
    <AdminList
      subject="templates"
      icon={ICON}
      result={result}
      isActive={({ archived }) => !archived}
      getSearchText={({ name }) => name}
      getRowProps={getRowProps}
      onAdd={() => navigation.navigate("AdminTemplate")}
    />
  );
}
