import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles } from "~/theme";

import RowCard from "./RowCard";

export default function RowList({
  items,
  ignoredColumns,
  emptyTitle,
  onPressAssignee,
  onPressAddress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <FlashList
      data={items}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={skipMissingItems(({ item }) => (
        <RowCard
          item={item}
          onPressAssignee={onPressAssignee}
          onPressAddress={onPressAddress}
        />
      ))}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        ignoredColumns.length > 0 ? (
          <Banner
            isRounded
            tone="warning"
            message={t("import.ignoredColumns", {
              columns: ignoredColumns.join(", "),
            })}
            style={styles.banner}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState isCompact icon="check-all" title={emptyTitle} />
      }
      contentContainerStyle={styles.list}
    />
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: sizes.fabClearance },
  banner: { marginBottom: spacing.md },
  separator: { height: spacing.md },
}));
