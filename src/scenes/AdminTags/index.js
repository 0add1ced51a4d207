import { useTranslation } from "react-i18next";

import AdminList from "~/containers/AdminList";
import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import { formatTagUid } from "@crewline/functions/domain/company/parseTagUid";
import { getNfcTagsQuery } from "~/network/queries/catalog";

export default function AdminTags({ navigation }) {
  const { t } = useTranslation();
  const result = useDocuments(getNfcTagsQuery(useCompany().id));

  function getRowProps({ id, label, uid, lat, archived }) {
    return {
      icon: "nfc",
      tone: archived ? "neutral" : "primary",
      title: label,
      subtitle:
        lat === null
          ? formatTagUid(uid)
          : t("admin.tags.withPosition", { uid: formatTagUid(uid) }),
      onPress: () => navigation.navigate("AdminTag", { tagId: id }),
    };
  }

  return (
    <AdminList
      subject="tags"
      icon="nfc"
      result={result}
      isActive={({ archived }) => !archived}
      getSearchText={({ label, uid }) => `${label} ${uid} ${formatTagUid(uid)}`}
      getRowProps={getRowProps}
      onAdd={() => navigation.navigate("AdminTag")}
    />
  );
}
