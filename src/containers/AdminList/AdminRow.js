import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SyncMark from "~/components/SyncMark";
import { createThemedStyles } from "~/theme";

/** A ListRow in a card, marked while its document has an unsent change. */
export default function AdminRow({ syncState, ...rowProps }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <ListRow
        hasChevron
        trailing={<SyncMark syncState={syncState} />}
        {...rowProps}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
}));
