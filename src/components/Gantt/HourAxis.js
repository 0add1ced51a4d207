import { memo } from "react";
import { View } from "react-native";

import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { getHourTicks } from "~/lib/gantt";
import { createThemedStyles } from "~/theme";

function HourAxis({ scale, style }) {
  const styles = useStyles();
  const { formatHour } = useFormatters();

  return (
    <View aria-hidden style={[styles.axis, { width: scale.width }, style]}>
      {getHourTicks(scale).map(({ timeMs, x }) => (
        <Text
          key={timeMs}
          variant="small"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[
            styles.label,
            { left: x - scale.hourWidth / 2, width: scale.hourWidth },
          ]}
        >
          {formatHour(timeMs)}
        </Text>
      ))}
    </View>
  );
}

export default memo(HourAxis);

const useStyles = createThemedStyles(() => ({
  axis: { height: 24, justifyContent: "center" },
  label: { position: "absolute", fontSize: 11 },
}));
