import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import AssigneeSheet from "~/containers/AssigneeSheet";
import AttentionSheet from "~/containers/AttentionSheet";
import useDispatchActions from "~/hooks/useDispatchActions";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import useReviewItems from "~/hooks/useReviewItems";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles } from "~/theme";

import { useBoard } from "../BoardContext";
import TabFrame from "../TabFrame";
import useBoardNavigation from "../useBoardNavigation";
import { buildOverviewItems, buildSearchItems } from "./buildListItems";
import CardSegment from "./CardSegment";
import ListItem from "./ListItem";
import useAttentionItems from "./useAttentionItems";

export default function TeamTab() {
  const styles = useStyles();
  const { day, isToday, dayState, team, isSearching } = useBoard();
  const nowMs = useNow();
  const refreshControl = useRefreshControl();
  const { openTask, openEmployee } = useBoardNavigation(day);
  const [expandedSections, setExpandedSections] = useState({});
  const [openItem, setOpenItem] = useState(null);
  const [taskToAssign, setTaskToAssign] = useState(null);
  const { assignTask } = useDispatchActions(taskToAssign);
  const reviewItems = useReviewItems();
  const attentionItems = useAttentionItems({
    tasks: dayState.tasks,
    isToday,
    nowMs,
  });

  const handlers = {
    openTask,
    openEmployee,
    openAttentionItem: setOpenItem,
    reviewAllItems: () => reviewItems(attentionItems),
    assignTask: setTaskToAssign,
    toggleSection: (section) =>
      setExpandedSections({
        ...expandedSections,
        [section]: !expandedSections[section],
      }),
  };

  function renderItem({ item }) {
    const content = (
      <ListItem
        item={item}
        day={day}
        isToday={isToday}
        nowMs={nowMs}
        attentionCount={attentionItems.length}
        handlers={handlers}
      />
    );
    return item.segment ? (
      <CardSegment {...item.segment}>{content}</CardSegment>
    ) : (
      content
    );
  }

  return (
    <TabFrame testID="team-tab">
      <FlashList
        // A new key returns the list to its top.
        key={`${day}-${isSearching}`}
        data={
          isSearching
            ? buildSearchItems(team)
            : buildOverviewItems({ team, attentionItems, expandedSections })
        }
        renderItem={skipMissingItems(renderItem)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        testID="team-list"
      />
      {openItem ? (
        <AttentionSheet item={openItem} onClose={() => setOpenItem(null)} />
      ) : null}
      <AssigneeSheet
        isOpen={taskToAssign !== null}
        task={taskToAssign}
        onSelect={assignTask}
        onClose={() => setTaskToAssign(null)}
      />
    </TabFrame>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: sizes.fabClearance,
  },
}));
