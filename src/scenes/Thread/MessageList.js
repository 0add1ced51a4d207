import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Banner from "~/components/Banner";
import IconButton from "~/components/IconButton";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles, useTheme } from "~/theme";

import MessageRow from "./MessageRow";

const MAX_NEWEST_DISTANCE = 160;

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // The list shrinks on each frame of the keyboard's own animation.
  animateAutoScrollToBottom: false,
};

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => message.attachments[0]?.kind ?? "text";

function OlderState({ paging }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // The same height, so that the last page moves no message.
  if (!paging.hasOlder) return <View style={styles.older} />;

  return (
    <View style={styles.older}>
      {paging.olderState === "failed" ? (
        <Banner
          isRounded
          icon="cloud-off-outline"
          message={t("chat.olderFailed")}
          action={{ label: t("common.retry"), onPress: paging.loadOlder }}
        />
      ) : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.primary}
        />
      )}
    </View>
  );
}

/** `rows` are newest first. The list opens at its end, and follows new messages while the reader is there. */
export default function MessageList({ rows, paging, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const scrollToNewest = () => listRef.current.scrollToEnd({ animated: true });

  // The oldest row's separators depend on the next page, so it waits for that page.
  const listedRows = useMemo(
    () => rows.slice(0, paging.hasOlder ? -1 : undefined).reverse(),
    [paging.hasOlder, rows],
  );

  const [{ message: newestMessage, deliveryState }] = rows;
  const justSentId = deliveryState === "pending" ? newestMessage.id : null;
  useEffect(() => {
    if (justSentId) scrollToNewest();
  }, [justSentId]);

  function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtNewest(endDistance < MAX_NEWEST_DISTANCE);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={listedRows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={skipMissingItems(({ item }) => (
          <MessageRow
            {...item}
            isNewest={item.message === newestMessage}
            onSelect={onSelect}
          />
        ))}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onScroll={handleScroll}
        onStartReached={paging.loadOlder}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={<OlderState paging={paging} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.list}
        testID="message-list"
      />
      {isAtNewest ? null : (
        <IconButton
          variant="tonal"
          icon="chevron-double-down"
          accessibilityLabel={t("chat.thread.jumpToNewest")}
          onPress={scrollToNewest}
          style={styles.jump}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, sizes, spacing }) => ({
  list: { paddingHorizontal: spacing.lg },
  older: { justifyContent: "center", minHeight: sizes.touchTarget },
  jump: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));
