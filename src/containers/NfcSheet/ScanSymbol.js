import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import IconCircle from "~/components/IconCircle";
import { createThemedStyles, useTheme } from "~/theme";

const SIZE = 148;
const INNER_RING_SIZE = 122;
const CORE_SIZE = 96;
const PULSE_DURATION_MS = 900;
const PULSE_MIN_SCALE = 0.88;

export default function ScanSymbol({ icon, tone, isPulsing }) {
  const styles = useStyles();
  const { container, text } = useTheme().tones[tone];
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const pulse = withTiming(PULSE_MIN_SCALE, { duration: PULSE_DURATION_MS });
    scale.set(isPulsing ? withRepeat(pulse, -1, true) : 1);
  }, [isPulsing, scale]);

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[styles.outerRing, { backgroundColor: container }, pulseStyle]}
      />
      <View style={[styles.innerRing, { backgroundColor: text }]} />
      <IconCircle icon={icon} tone={tone} size={CORE_SIZE} isSolid />
    </View>
  );
}

const buildCircleStyle = (size) => ({
  position: "absolute",
  width: size,
  height: size,
  borderRadius: size / 2,
});

const useStyles = createThemedStyles(() => ({
  frame: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: SIZE,
    height: SIZE,
  },
  outerRing: buildCircleStyle(SIZE),
  innerRing: { ...buildCircleStyle(INNER_RING_SIZE), opacity: 0.14 },
}));
