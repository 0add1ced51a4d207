import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import useActions from "~/hooks/useActions";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";

const OFF_APPEARANCE = { icon: "bell-off-outline", tone: "warning" };
const APPEARANCE_BY_STATE = {
  unknown: { icon: "bell-outline", tone: "neutral" },
  deliverable: { icon: "bell-ring-outline", tone: "success" },
  noGateway: { icon: "bell-outline", tone: "neutral" },
  failed: OFF_APPEARANCE,
  denied: OFF_APPEARANCE,
};

export default function NotificationsSection() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { resolveIssue } = useActions("permissions");
  const { registerToken } = useActions("notifications");
  const pushState = useUserStore("notifications", (state) => state.pushState);
  const isGranted = useUserStore(
    "permissions",
    ({ access }) => access.notifications.status === "granted",
  );
  const state = isGranted ? pushState : "denied";
  const applyRemedy = {
    denied: () => resolveIssue("notifications"),
    failed: registerToken,
  }[state];

  return (
    <Card title={t("notifications.title")} testID="notification-settings">
      <ListRow
        {...APPEARANCE_BY_STATE[state]}
        title={t(`notifications.state.${state}.title`)}
        subtitle={t(`notifications.state.${state}.help`)}
      />
      {applyRemedy ? (
        <Button
          variant="tonal"
          label={t(`notifications.state.${state}.action`)}
          onPress={() => runAction(applyRemedy)}
          testID="notification-remedy"
        />
      ) : null}
    </Card>
  );
}
