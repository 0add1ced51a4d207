import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Banner from "~/components/Banner";
import IconButton from "~/components/IconButton";
import skipMissingItems from "~/lib/skipMissingItems";
import { createStyles, useTheme } from "~/theme";

import MessageRow from "./MessageRow";

const MAX_NEWEST_OFFSET = 80;

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => message.attachments[0]?.kind ?? "text";

function OlderState({ paging }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (!paging.hasOlder) return null;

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

/** Inverted: it opens at the newest message, and an older page is appended without moving the rest. */
export default function MessageList({ rows, paging, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const scrollToNewest = () =>
    listRef.current.scrollToOffset({ offset: 0, animated: true });

  const [{ message: newestMessage, deliveryState }] = rows;
  const justSentId = deliveryState === "pending" ? newestMessage.id : null;
  useEffect(() => {
    if (justSentId) scrollToNewest();
  }, [justSentId]);

  return (
    <>
      <FlashList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={skipMissingItems(({ item }) => (
          <MessageRow {...item} onSelect={onSelect} />
        ))}
        // A new message comes into view at the newest end, and moves nothing for a reader further up.
        maintainVisibleContentPosition={{ disabled: isAtNewest }}
        onScroll={({ nativeEvent }) =>
          setIsAtNewest(nativeEvent.contentOffset.y < MAX_NEWEST_OFFSET)
        }
        onEndReached={paging.loadOlder}
        onEndReachedThreshold={0.5}
        ListFooterComponent={<OlderState paging={paging} />}
        keyboardShouldPersistTaps="handled"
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

const useStyles = createStyles(({ radii, shadows, sizes, spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  older: { justifyContent: "center", minHeight: sizes.touchTarget },
  jump: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));
