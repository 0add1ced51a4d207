import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import { useConfirm } from "~/components/FeedbackProvider";
import FilterChips from "~/components/FilterChips";
import Screen from "~/components/Screen";
import SkeletonList from "~/components/SkeletonList";
import useActions from "~/hooks/useActions";
import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import useIsOffline from "~/hooks/useIsOffline";
import useUserStore from "~/hooks/useUserStore";
import buildImportPreview from "~/lib/import/buildImportPreview";
import { getCompanyUsersQuery } from "~/network/queries/users";
import { createStyles } from "~/theme";

import AssigneeSheet from "./AssigneeSheet";
import ImportFooter from "./ImportFooter";
import PinDialog from "./PinDialog";
import RowCard from "./RowCard";

const STATES_BY_FILTER = {
  all: ["ready", "check", "invalid", "duplicate", "imported"],
  check: ["check"],
  skipped: ["invalid", "duplicate", "imported"],
  ready: ["ready"],
};

export default function Preview() {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { saveTasks } = useActions("import");
  const checkedFile = useUserStore("import", (state) => state.checkedFile);
  const answers = useUserStore("import", (state) => state.answers);
  const { documents: users, isLoading } = useDocuments(
    getCompanyUsersQuery(useCompany().id),
  );
  const [filter, setFilter] = useState("all");
  const [assigneeItem, setAssigneeItem] = useState(null);
  const [pinItem, setPinItem] = useState(null);

  const items = useMemo(
    () => buildImportPreview(checkedFile, users, answers),
    [answers, checkedFile, users],
  );
  const selectItems = (name) =>
    items.filter(({ state }) => STATES_BY_FILTER[name].includes(state));
  const tasks = items.flatMap(({ task }) => task ?? []);

  async function handleImport() {
    const count = selectItems("check").length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t("import.confirmTitle", { count }),
        message: t("import.confirmMessage"),
        confirmLabel: t("import.confirmImport"),
      }));
    if (isConfirmed) {
      await saveTasks(
        tasks,
        items.filter(({ state }) => state === "invalid").length,
      );
    }
  }

  if (isLoading) {
    return <SkeletonList />;
  }
  return (
    <Screen
      header={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={Object.keys(STATES_BY_FILTER).map((value) => ({
            value,
            label: t(`import.filter.${value}`),
            count: selectItems(value).length,
          }))}
        />
      }
      footer={
        <ImportFooter>
          <Button
            label={t("import.submit", { count: tasks.length })}
            isDisabled={isOffline || tasks.length === 0}
            onPress={handleImport}
            testID="import-submit"
          />
        </ImportFooter>
      }
    >
      <FlashList
        key={filter}
        data={selectItems(filter)}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item }) => (
          <RowCard
            item={item}
            onPressAssignee={setAssigneeItem}
            onPressAddress={setPinItem}
          />
        )}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          checkedFile.ignoredColumns.length > 0 ? (
            <Banner
              isRounded
              tone="warning"
              message={t("import.ignoredColumns", {
                columns: checkedFile.ignoredColumns.join(", "),
              })}
              style={styles.banner}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="check-all"
            title={t(`import.emptyFilter.${filter}`)}
          />
        }
        contentContainerStyle={styles.list}
      />
      {assigneeItem ? (
        <AssigneeSheet
          item={assigneeItem}
          users={users}
          onClose={() => setAssigneeItem(null)}
        />
      ) : null}
      {pinItem ? (
        <PinDialog
          item={pinItem}
          tasks={tasks}
          onClose={() => setPinItem(null)}
        />
      ) : null}
    </Screen>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  banner: { marginBottom: spacing.md },
  separator: { height: spacing.md },
}));
