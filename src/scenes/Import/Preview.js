import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Fab from "~/components/Fab";
import { useConfirm } from "~/components/FeedbackProvider";
import FilterChips from "~/components/FilterChips";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";
import useUserStore from "~/hooks/useUserStore";
import buildImportPreview from "~/lib/import/buildImportPreview";
import { hasPin } from "~/lib/tasks/dayRules";

import ImportFooter from "./ImportFooter";
import PinsMap, { hasSuggestedPin } from "./PinsMap";
import RowAssigneeSheet from "./RowAssigneeSheet";
import RowList from "./RowList";
import RowPinPicker from "./RowPinPicker";

const STATES_BY_FILTER = {
  all: ["ready", "check", "invalid", "duplicate", "imported"],
  check: ["check"],
  skipped: ["invalid", "duplicate", "imported"],
  ready: ["ready"],
};

function selectItems(items, filter) {
  return items.filter(({ state }) => STATES_BY_FILTER[filter].includes(state));
}

export default function Preview() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { saveTasks } = useActions("import");
  const checkedFile = useUserStore("import", (state) => state.checkedFile);
  const answers = useUserStore("import", (state) => state.answers);
  const members = useUserStore("dispatch", (state) => state.members);
  const [isMapSelected, setIsMapSelected] = useState(false);
  const [filter, setFilter] = useState("all");
  const [assigneeItem, setAssigneeItem] = useState(null);
  const [pinItem, setPinItem] = useState(null);

  const items = useMemo(
    () => buildImportPreview(checkedFile, members, answers),
    [answers, checkedFile, members],
  );
  const tasks = items.flatMap(({ task }) => task ?? []);
  const shownItems = useMemo(() => selectItems(items, filter), [filter, items]);
  const hasPins = shownItems.some(hasSuggestedPin);
  const isMapShown = isMapSelected && hasPins;

  async function handleImport() {
    const count = selectItems(items, "check").length;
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

  return (
    <Screen
      header={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={Object.keys(STATES_BY_FILTER).map((value) => ({
            value,
            label: t(`import.filter.${value}`),
            count: selectItems(items, value).length,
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
      {isMapShown ? (
        <PinsMap key={filter} items={shownItems} onPressItem={setPinItem} />
      ) : (
        <RowList
          key={filter}
          items={shownItems}
          ignoredColumns={checkedFile.ignoredColumns}
          emptyTitle={t(`import.emptyFilter.${filter}`)}
          onPressAssignee={setAssigneeItem}
          onPressAddress={setPinItem}
        />
      )}
      {hasPins ? (
        <Fab
          variant="tonal"
          icon={isMapShown ? "format-list-bulleted" : "map-outline"}
          label={t(isMapShown ? "import.showList" : "import.showMap")}
          onPress={() => setIsMapSelected(!isMapSelected)}
          testID="import-toggle-map"
        />
      ) : null}
      {assigneeItem ? (
        <RowAssigneeSheet
          item={assigneeItem}
          users={members}
          onClose={() => setAssigneeItem(null)}
        />
      ) : null}
      {pinItem ? (
        <RowPinPicker
          item={pinItem}
          fallbackCenter={tasks.find(hasPin)}
          onClose={() => setPinItem(null)}
        />
      ) : null}
    </Screen>
  );
}
