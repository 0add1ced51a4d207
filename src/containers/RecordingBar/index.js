import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useTrackRecording from "~/hooks/useTrackRecording";
import useUserStore from "~/hooks/useUserStore";
import { createThemedStyles } from "~/theme";

import LiveProgress from "./LiveProgress";

const IDLE_APPEARANCE = {
  icon: "record-circle-outline",
  color: "primary",
  labelKey: "idle",
};
const PAUSED_APPEARANCE = {
  icon: "pause-circle",
  color: "warning",
  labelKey: "paused",
};
const FAILED_APPEARANCE = {
  icon: "alert-circle",
  color: "danger",
  labelKey: "notRunning",
};

/** Returns null while the recording runs normally. */
function getAppearance(recording, hasFailed) {
  if (!recording) return IDLE_APPEARANCE;
  if (recording.isInterrupted) return PAUSED_APPEARANCE;
  return hasFailed ? FAILED_APPEARANCE : null;
}

export default function RecordingBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const recording = useTrackRecording();
  const hasFailed = useUserStore(
    "tracks",
    (state) => !state.isSourceRunning || state.isStorageFull,
  );
  const appearance = getAppearance(recording, hasFailed);

  return (
    <Touchable
      onPress={() => navigation.navigate("Tracks")}
      style={styles.bar}
      testID="recording-bar"
    >
      {appearance ? (
        <>
          <Icon name={appearance.icon} size={18} color={appearance.color} />
          <Text
            variant="label"
            color={appearance.color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {t(`tracks.bar.${appearance.labelKey}`)}
          </Text>
        </>
      ) : (
        <LiveProgress recording={recording} style={styles.label} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  bar: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
}));
