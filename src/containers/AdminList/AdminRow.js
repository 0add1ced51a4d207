import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import { createStyles } from "~/theme";

const SYNC_ICONS = {
  pending: { name: "clock-outline", color: "secondary" },
  failed: { name: "alert-circle-outline", color: "danger" },
};

/** A ListRow in a card, marked while its document has an unsent change. */
export default function AdminRow({ syncState, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const syncIcon = SYNC_ICONS[syncState];

  return (
    <Card style={styles.card}>
      <ListRow
        hasChevron
        trailing={
          syncIcon && (
            <Icon
              {...syncIcon}
              size={18}
              accessibilityLabel={t(`admin.syncState.${syncState}`)}
            />
          )
        }
        {...rowProps}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
}));
