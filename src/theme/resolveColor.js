/** `color` is "secondary", a tone name, a key of `theme.colors` or a colour value. */
export default function resolveColor(theme, color) {
  if (color === "secondary") return theme.colors.textSecondary;
  return theme.tones[color]?.text ?? theme.colors[color] ?? color;
}
