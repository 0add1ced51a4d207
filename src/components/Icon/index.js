import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { resolveColor, useTheme } from "~/theme";

/** Screen readers skip an icon that has no `accessibilityLabel`. */
export default function Icon({
  size = 24,
  color = "text",
  accessibilityLabel,
  ...iconProps
}) {
  const theme = useTheme();
  const accessibilityProps = accessibilityLabel
    ? { role: "img", "aria-label": accessibilityLabel }
    : { "aria-hidden": true };

  return (
    <MaterialDesignIcons
      size={size}
      color={resolveColor(theme, color)}
      {...accessibilityProps}
      {...iconProps}
    />
  );
}
