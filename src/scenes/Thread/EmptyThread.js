import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import useUserScope from "~/hooks/useUserScope";
import { createThemedStyles } from "~/theme";

const SKELETON_BUBBLES = [
  { width: "70%", height: 76, alignSelf: "flex-start" },
  { width: "55%", height: 52, alignSelf: "flex-end" },
  { width: "62%", height: 64, alignSelf: "flex-start" },
];

export default function EmptyThread({ state, side, name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { refreshData } = useUserScope();

  if (state.isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        style={styles.skeleton}
      >
        {SKELETON_BUBBLES.map((shape) => (
          <View key={shape.width} style={[styles.bubble, shape]} />
        ))}
      </View>
    );
  }

  function renderState() {
    if (state.hasError || state.isDenied) {
      return (
        <ErrorState title={t("chat.thread.loadFailed")} onRetry={refreshData} />
      );
    }
    return state.isUnavailable ? (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("chat.thread.offlineTitle")}
        message={t("chat.thread.offlineMessage")}
      />
    ) : (
      <EmptyState
        icon="message-text-outline"
        title={t("chat.thread.emptyTitle")}
        message={t("chat.thread.empty", { context: side, name })}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.state}>
      {renderState()}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  state: { flexGrow: 1 },
  skeleton: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.md,
    padding: spacing.lg,
  },
  bubble: { borderRadius: radii.card, backgroundColor: colors.divider },
}));
