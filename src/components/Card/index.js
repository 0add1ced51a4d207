import { View } from "react-native";

import SectionTitle from "~/components/SectionTitle";
import Touchable from "~/components/Touchable";
import { createThemedStyles } from "~/theme";

const PADDING = 14;

export default function Card({
  title,
  isHighlighted = false,
  hasError = false,
  isFlush = false,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container =
    containerProps.onPress || containerProps.onLongPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        hasError && styles.error,
        isFlush && styles.flush,
        style,
      ]}
      {...containerProps}
    >
      {title ? (
        <SectionTitle title={title} style={isFlush && styles.flushTitle} />
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: PADDING,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The padding absorbs the thicker border, so the content does not move.
  highlighted: {
    padding: PADDING - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  error: { borderColor: colors.error },
  flush: { gap: 0, padding: 0, overflow: "hidden" },
  flushTitle: { padding: PADDING, paddingBottom: spacing.sm },
}));
