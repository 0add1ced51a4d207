import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import Fab from "~/components/Fab";
import FilterChips from "~/components/FilterChips";
import Screen from "~/components/Screen";
import SearchField from "~/components/SearchField";
import useRefreshControl from "~/hooks/useRefreshControl";
import { matchesSearch, useFormatters } from "~/lib/format";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles } from "~/theme";

import AdminRow from "./AdminRow";
import ListPlaceholder from "./ListPlaceholder";

/**
 * A searchable screen of the documents in the useDocuments `result`, split into
 * active and inactive ones. Its strings are under `admin.SUBJECT`.
 */
export default function AdminList({
  subject,
  icon,
  result,
  isActive,
  isListedFirst = () => false,
  getSearchText,
  getRowProps,
  onAdd,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { compareText } = useFormatters();
  const refreshControl = useRefreshControl();
  const [searchText, setSearchText] = useState("");
  const [isShowingActive, setIsShowingActive] = useState(true);
  const testID = `admin-${subject}`;
  const addAction = {
    label: t(`admin.${subject}.add`),
    onPress: onAdd,
    testID: `${testID}-add`,
  };

  if (result.documents.length === 0) {
    return (
      <Screen isScrollable testID={testID}>
        <ListPlaceholder result={result}>
          <EmptyState
            icon={icon}
            title={t(`admin.${subject}.emptyTitle`)}
            message={t(`admin.${subject}.emptyMessage`)}
            action={{ ...addAction, icon: "plus" }}
          />
        </ListPlaceholder>
      </Screen>
    );
  }

  const matches = result.documents
    .filter((document) => matchesSearch(getSearchText(document), searchText))
    .sort(
      (left, right) =>
        isListedFirst(right) - isListedFirst(left) ||
        compareText(getSearchText(left), getSearchText(right)),
    );
  const activeMatches = matches.filter(isActive);
  const inactiveMatches = matches.filter((document) => !isActive(document));

  const emptyState = searchText.trim() ? (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t("common.noMatches")}
      message={t("common.noMatchesHint")}
    />
  ) : (
    <EmptyState
      isCompact
      icon={icon}
      tone="neutral"
      title={t(
        `admin.${subject}.${isShowingActive ? "noActive" : "noInactive"}`,
      )}
    />
  );

  return (
    <Screen testID={testID}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t(`admin.${subject}.search`)}
          testID={`${testID}-search`}
        />
      </View>
      <FilterChips
        value={isShowingActive}
        onChange={setIsShowingActive}
        options={[
          {
            value: true,
            label: t("admin.active"),
            count: activeMatches.length,
            testID: `${testID}-active`,
          },
          {
            value: false,
            label: t(`admin.${subject}.inactive`),
            count: inactiveMatches.length,
            testID: `${testID}-inactive`,
          },
        ]}
      />
      <FlashList
        data={isShowingActive ? activeMatches : inactiveMatches}
        keyExtractor={({ id }) => id}
        renderItem={skipMissingItems(({ item }) => (
          <AdminRow syncState={item.syncState} {...getRowProps(item)} />
        ))}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      <Fab {...addAction} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: sizes.fabClearance },
}));
