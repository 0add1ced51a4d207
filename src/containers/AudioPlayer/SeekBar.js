import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ProgressBar from "~/components/ProgressBar";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

const STEP_MS_BY_ACTION = { increment: 5000, decrement: -5000 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_MS_BY_ACTION).map((name) => ({
  name,
}));

export default function SeekBar({
  positionMs,
  durationMs,
  isDisabled,
  onSeek,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsed } = useFormatters();
  const [width, setWidth] = useState(1);
  const seekWithinFile = (targetMs) =>
    onSeek(Math.min(Math.max(targetMs, 0), durationMs));

  return (
    <View
      accessible
      role="slider"
      aria-label={t("attachments.player.position")}
      aria-valuetext={formatElapsed(positionMs)}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekWithinFile(positionMs + STEP_MS_BY_ACTION[nativeEvent.actionName])
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderRelease={({ nativeEvent }) =>
        seekWithinFile((nativeEvent.locationX / width) * durationMs)
      }
      style={styles.target}
    >
      <ProgressBar progress={positionMs / durationMs} style={styles.bar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: "center" },
  // `locationX` is relative to the touched view, so the bar must not take the touch.
  bar: { pointerEvents: "none" },
}));
