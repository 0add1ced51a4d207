import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useActions from "~/hooks/useActions";
import useLocationIssue from "~/hooks/useLocationIssue";
import useRunAction from "~/hooks/useRunAction";

/** The most serious obstacle to `purpose` ("location" or "recording") with its remedy, or nothing. */
export default function LocationBanner({ purpose = "location", ...props }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { resolveIssue } = useActions("permissions");
  const issue = useLocationIssue(purpose);
  if (!issue) return null;

  return (
    <Banner
      tone="warning"
      icon={issue === "battery" ? "battery-alert" : "map-marker-alert-outline"}
      message={t(`permissions.issue.${issue}.message`, { context: purpose })}
      action={{
        label: t(`permissions.issue.${issue}.action`),
        onPress: () => runAction(() => resolveIssue(issue)),
        testID: "location-banner-action",
      }}
      testID="location-banner"
      {...props}
    />
  );
}
