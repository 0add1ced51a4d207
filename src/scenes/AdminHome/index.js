import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import ProgressBar from "~/components/ProgressBar";
import Screen from "~/components/Screen";
import useRefreshControl from "~/hooks/useRefreshControl";

import Checklist from "./Checklist";
import useAdminSummary from "./useAdminSummary";

export default function AdminHome({ navigation }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const summary = useAdminSummary();
  const {
    company,
    isKnown,
    userCount,
    failedInvitationCount,
    templateCount,
    tagCount,
  } = summary;
  const seatText = t("admin.home.seats", {
    userCount,
    count: company.seatLimit,
  });

  const getRowProps = (subject, routeName) => ({
    title: t(`admin.${subject}.title`),
    onPress: () => navigation.navigate(routeName),
    testID: `open-admin-${subject}`,
  });

  return (
    <Screen isScrollable refreshControl={refreshControl} testID="admin-home">
      {failedInvitationCount > 0 ? (
        <Banner
          isRounded
          tone="danger"
          message={t("admin.home.failedInvitations", {
            count: failedInvitationCount,
          })}
          action={{
            label: t("admin.home.review"),
            onPress: () => navigation.navigate("AdminUsers"),
          }}
        />
      ) : null}
      <Checklist summary={summary} onNavigate={navigation.navigate} />
      <Card title={t("admin.home.team")}>
        <ListRow
          {...getRowProps("users", "AdminUsers")}
          icon="account-group-outline"
          tone="violet"
          subtitle={isKnown && seatText}
        />
        {isKnown ? (
          <ProgressBar
            progress={userCount / company.seatLimit}
            tone={userCount < company.seatLimit ? "primary" : "warning"}
            accessibilityLabel={seatText}
          />
        ) : null}
      </Card>
      <Card title={t("admin.home.fieldWork")}>
        <ListRow
          {...getRowProps("templates", "AdminTemplates")}
          icon="file-document-edit-outline"
          subtitle={
            isKnown && t("admin.home.templateCount", { count: templateCount })
          }
        />
        <ListRow
          {...getRowProps("tags", "AdminTags")}
          icon="nfc"
          subtitle={isKnown && t("admin.home.tagCount", { count: tagCount })}
        />
        <ListRow
          {...getRowProps("statuses", "AdminStatuses")}
          icon="account-clock-outline"
          subtitle={company.statuses.join(" · ")}
        />
      </Card>
      <Card title={t("admin.home.company")}>
        <ListRow
          {...getRowProps("company", "AdminCompany")}
          icon="domain"
          tone="neutral"
          subtitle={company.name}
        />
      </Card>
    </Screen>
  );
}
