import Card from "~/components/Card";
import { createThemedStyles } from "~/theme";

/** A Card of inputs, spaced so that one's hint is not read as the next one's label. */
export default function FieldsCard({ style, ...cardProps }) {
  const styles = useStyles();
  return <Card style={[styles.card, style]} {...cardProps} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
