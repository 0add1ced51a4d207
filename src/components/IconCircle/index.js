import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

export default function IconCircle({
  icon,
  label,
  tone = "primary",
  size = 40,
  isSolid = false,
  style,
  testID,
}) {
  const styles = useStyles();
  const { text, container, onSolid } = useTheme().tones[tone];
  const color = isSolid ? onSolid : text;

  return (
    <View
      testID={testID}
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isSolid ? text : container,
        },
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
      ) : (
        <Text
          weight="bold"
          color={color}
          allowFontScaling={false}
          style={{
            fontSize: Math.max(13, size * 0.35),
            lineHeight: size * 0.6,
          }}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
}));
