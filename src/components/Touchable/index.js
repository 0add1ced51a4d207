import { TouchableRipple } from "react-native-paper";

const DISABLED_STYLE = { opacity: 0.45 };

/** The base of every control: a role, a ripple or highlight while pressed, and a dimmed disabled state. */
export default function Touchable({
  role = "button",
  accessibilityLabel,
  isDisabled = false,
  style,
  children,
  ...pressableProps
}) {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={[style, isDisabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
