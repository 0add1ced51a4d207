import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import { useToast } from "~/components/FeedbackProvider";
import Screen from "~/components/Screen";
import SectionTitle from "~/components/SectionTitle";
import SyncIndicator from "~/containers/SyncIndicator";
import useAdapters from "~/hooks/useAdapters";
import useIsOffline from "~/hooks/useIsOffline";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import useUserScope from "~/hooks/useUserScope";
import skipMissingItems from "~/lib/skipMissingItems";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";
import { createThemedStyles } from "~/theme";

import buildRows from "./buildRows";
import QueueItemCard from "./QueueItemCard";

export default function Sync() {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { queue, sender, status, refreshData } = useUserScope();
  useStore(queue.state, ({ revision }) => revision);

  const items = queue.getItems();
  const failedItems = items.filter(hasItemFailed);

  async function syncNow() {
    await Promise.all(failedItems.map(({ id }) => sender.retryItem(id)));
    await refreshData();
    if (status.getState().phase === "offline") {
      haptics.playFeedback("warning");
      showToast(t("sync.stillOffline"));
    } else {
      haptics.playFeedback("selection");
    }
  }

  const footer = (
    <Button
      icon="sync"
      label={t(failedItems.length > 0 ? "sync.retryAll" : "sync.syncNow")}
      onPress={syncNow}
      testID="sync-now"
    />
  );

  return (
    <Screen footer={footer} testID="sync-screen">
      <FlashList
        data={buildRows(items, queue)}
        keyExtractor={({ id }) => id}
        getItemType={({ titleKey }) => (titleKey ? "title" : "item")}
        renderItem={skipMissingItems(({ item }) =>
          item.titleKey ? (
            <SectionTitle title={t(item.titleKey)} style={styles.row} />
          ) : (
            <QueueItemCard
              items={item.items}
              nowMs={nowMs}
              style={styles.row}
            />
          ),
        )}
        ListHeaderComponent={
          <Card>
            <SyncIndicator testID="sync-summary" />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t("sync.empty.title")}
            message={t(
              isOffline ? "sync.empty.offlineMessage" : "sync.empty.message",
            )}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flexGrow: 1, padding: spacing.lg },
  row: { marginTop: spacing.md },
}));
