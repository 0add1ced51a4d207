import { View } from "react-native";

import { BRAND_COLORS } from "~/theme";

import logo from "./shapes.json";

export default function Logo({ size = 64, style, testID }) {
  const unit = size / logo.gridSize;

  return (
    <View
      aria-hidden
      testID={testID}
      style={[
        {
          width: size,
          height: size,
          borderRadius: logo.cornerRadius * unit,
          backgroundColor: BRAND_COLORS.white,
        },
        style,
      ]}
    >
      {logo.shapes.map(({ x, y, width, height, color }) => (
        <View
          key={`${x},${y}`}
          style={{
            position: "absolute",
            left: x * unit,
            top: y * unit,
            width: width * unit,
            height: height * unit,
            borderRadius: size,
            backgroundColor: BRAND_COLORS[color],
          }}
        />
      ))}
    </View>
  );
}
