import { formatTagUid } from "@crewline/functions/domain/company/parseTagUid";
import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";

function getAppearance(isMatch) {
  if (isMatch === null)
    return { name: "scanned", icon: "nfc", tone: "primary" };
  return isMatch
    ? { name: "match", icon: "check", tone: "success" }
    : { name: "mismatch", icon: "alert-outline", tone: "warning" };
}

export default function ScannedTag({ scan }) {
  const { t } = useTranslation();
  const { name, icon, tone } = getAppearance(scan.isMatch);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={
        scan.tagLabel ??
        t("forms.nfc.unlabelledTag", { uid: formatTagUid(scan.uid) })
      }
      subtitle={t(`forms.nfc.${name}`)}
    />
  );
}
