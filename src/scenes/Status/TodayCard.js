import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import StatusTimeBar from "~/components/StatusTimeBar";
import Text from "~/components/Text";
import useUserScope from "~/hooks/useUserScope";
import { createThemedStyles } from "~/theme";

function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible aria-label={t("common.loading")} style={styles.skeleton}>
      <View style={styles.block} />
      <View style={[styles.block, styles.totals]} />
    </View>
  );
}

export default function TodayCard({
  summary,
  isLoading,
  isUnavailable,
  hasError,
}) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();

  function renderContent() {
    if (summary.totals.length > 0) return <StatusTimeBar summary={summary} />;
    if (isLoading) return <Skeleton />;
    if (hasError) return null;
    return (
      <Text variant="secondary">
        {t(isUnavailable ? "status.today.unavailable" : "status.today.empty")}
      </Text>
    );
  }

  return (
    <Card title={t("status.today.title")} testID="status-today">
      {renderContent()}
      {hasError ? (
        <Banner
          isRounded
          tone="danger"
          message={t("status.today.failed")}
          action={{ label: t("common.retry"), onPress: refreshData }}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  skeleton: { gap: spacing.sm },
  block: { height: 14, borderRadius: 4, backgroundColor: colors.divider },
  totals: { height: 44, width: "66%" },
}));
