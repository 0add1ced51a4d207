import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import TrackPlaceholder from "~/containers/TrackPlaceholder";
import TrackRow from "~/containers/TrackRow";
import useLatestTracks from "~/hooks/useLatestTracks";
import useNow from "~/hooks/useNow";
import { createThemedStyles } from "~/theme";

const ROW_COUNT = 3;

/** An employee's latest tracks, for a dispatcher. It does not scroll. */
export default function TrackList({ userId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nowMs = useNow();
  const result = useLatestTracks(userId, ROW_COUNT + 1);
  const tracks = result.documents;

  return (
    <View style={styles.list} testID="track-list">
      {tracks.length === 0 ? (
        <TrackPlaceholder
          result={result}
          title={t("tracks.empty.title")}
          message={t("tracks.empty.employee")}
        />
      ) : null}
      {tracks.slice(0, ROW_COUNT).map((track) => (
        <TrackRow key={track.id} track={track} nowMs={nowMs} />
      ))}
      {tracks.length > ROW_COUNT ? (
        <Button
          variant="text"
          label={t("tracks.allTracks")}
          onPress={() => navigation.navigate("Tracks", { userId })}
          testID="all-tracks"
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
}));
