import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "~/components/Screen";
import TrackPlaceholder from "~/containers/TrackPlaceholder";
import TrackRow from "~/containers/TrackRow";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useLatestTracks from "~/hooks/useLatestTracks";
import useMember from "~/hooks/useMember";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import useUserScope from "~/hooks/useUserScope";
import useUserStore from "~/hooks/useUserStore";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles } from "~/theme";

import RecordingButtons from "./RecordingButtons";
import RecordingPanel from "./RecordingPanel";

const PAGE_SIZE = 20;

/** The user's own tracks with the recorder's controls or, with `params.userId`, an employee's tracks. */
export default function Tracks({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const refreshControl = useRefreshControl();
  const currentUserId = useUserScope().getUser().id;
  const userId = route.params?.userId ?? currentUserId;
  const isOwnList = userId === currentUserId;
  const employee = useMember(isOwnList ? null : userId);
  const liveTrackId = useUserStore(
    "tracks",
    ({ recording }) => recording?.trackId,
  );
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useLatestTracks(userId, limit);
  useHeaderOptions({ subtitle: employee?.name });

  function loadNextPage() {
    if (result.documents.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <Screen
      footer={isOwnList ? <RecordingButtons /> : null}
      testID="tracks-screen"
    >
      <FlashList
        data={result.documents.filter(({ id }) => id !== liveTrackId)}
        keyExtractor={({ id }) => id}
        renderItem={skipMissingItems(({ item }) => (
          <TrackRow track={item} nowMs={nowMs} style={styles.row} />
        ))}
        ListHeaderComponent={isOwnList ? <RecordingPanel /> : null}
        ListEmptyComponent={
          <TrackPlaceholder
            result={result}
            isCompact={isOwnList}
            title={t("tracks.empty.title")}
            message={t(
              isOwnList ? "tracks.empty.own" : "tracks.empty.employee",
            )}
          />
        }
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        testID="tracks-list"
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flexGrow: 1, padding: spacing.lg },
  row: { marginBottom: spacing.sm },
}));
