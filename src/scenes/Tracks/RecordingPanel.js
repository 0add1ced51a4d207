import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import LocationBanner from "~/containers/LocationBanner";
import useLocationIssue from "~/hooks/useLocationIssue";
import useTrackRecording from "~/hooks/useTrackRecording";
import useUserStore from "~/hooks/useUserStore";
import { createThemedStyles } from "~/theme";

import LiveCard from "./LiveCard";

// Start asks for the missing permissions, so only these issues are shown before it.
const ISSUES_THAT_BLOCK_START = ["service", "precision"];

export default function RecordingPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const recording = useTrackRecording();
  const isStorageFull = useUserStore("tracks", (state) => state.isStorageFull);
  const isDenied = useUserStore(
    "permissions",
    ({ access }) => access.foreground.status === "denied",
  );
  const issue = useLocationIssue("recording");

  return (
    <View style={styles.panel}>
      {isStorageFull ? (
        <Banner
          isRounded
          tone="danger"
          message={t("tracks.live.storageFull")}
          testID="storage-full-banner"
        />
      ) : null}
      {recording || isDenied || ISSUES_THAT_BLOCK_START.includes(issue) ? (
        <LocationBanner purpose="recording" isRounded />
      ) : null}
      {recording ? (
        <LiveCard recording={recording} />
      ) : (
        <Card>
          <ListRow
            icon="record-circle-outline"
            title={t("tracks.idle.title")}
            subtitle={t("tracks.idle.message")}
          />
        </Card>
      )}
      <SectionTitle title={t("tracks.pastTracks")} style={styles.title} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { gap: spacing.md, marginBottom: spacing.sm },
  title: { marginTop: spacing.xs },
}));
