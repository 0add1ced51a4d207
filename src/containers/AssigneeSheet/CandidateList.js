import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ListRow from "~/components/ListRow";
import SearchField from "~/components/SearchField";
import SkeletonList from "~/components/SkeletonList";
import useCompany from "~/hooks/useCompany";
import useIsOffline from "~/hooks/useIsOffline";
import useMember from "~/hooks/useMember";
import useTodayKey from "~/hooks/useTodayKey";
import { matchesSearch } from "~/lib/format";
import { createThemedStyles } from "~/theme";

import CandidateRow from "./CandidateRow";
import TaskSummary from "./TaskSummary";
import useCandidates from "./useCandidates";

const PAGE_SIZE = 20;
const STARTED_STATUSES = ["en_route", "in_progress"];

export default function CandidateList({ task, isSearchable, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { statusKinds } = useCompany();
  const isOffline = useIsOffline();
  const isToday = useTodayKey() === task.scheduledDate;
  const assignee = useMember(task.assigneeId);
  const { candidates, isLoading } = useCandidates(task);
  const [query, setQuery] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (isLoading) return <SkeletonList style={styles.skeleton} />;

  const matches = candidates.filter(({ user }) =>
    matchesSearch(user.name, query),
  );
  const emptyKeys =
    candidates.length === 0
      ? ["board.assignee.empty", "board.assignee.emptyHint"]
      : ["common.noMatches", "common.noMatchesHint"];

  return (
    <>
      <TaskSummary task={task} />
      {assignee && STARTED_STATUSES.includes(task.status) ? (
        <Banner
          isRounded
          tone="warning"
          message={t("board.assignee.alreadyStarted", { name: assignee.name })}
        />
      ) : null}
      {isOffline ? (
        <Banner
          isRounded
          icon="cloud-off-outline"
          message={t("board.assignee.unconfirmed")}
        />
      ) : null}
      {isSearchable ? (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t("board.assignee.search")}
          testID="candidate-search"
        />
      ) : null}
      <View role="radiogroup" style={styles.list}>
        {matches.slice(0, visibleCount).map((candidate) => (
          <CandidateRow
            key={candidate.user.id}
            candidate={candidate}
            task={task}
            isOffDuty={
              isToday && statusKinds[candidate.user.currentStatus] === "offDuty"
            }
            onPress={() => onSelect(candidate.user.id)}
          />
        ))}
      </View>
      {matches.length === 0 ? (
        <EmptyState
          isCompact
          icon="account-search-outline"
          tone="neutral"
          title={t(emptyKeys[0])}
          message={t(emptyKeys[1])}
        />
      ) : null}
      {matches.length > visibleCount ? (
        <Button
          variant="text"
          label={t("board.assignee.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
      {task.assigneeId ? (
        <ListRow
          icon="account-off-outline"
          tone="neutral"
          title={t("board.assignee.unassign")}
          hasChevron={false}
          onPress={() => onSelect(null)}
          testID="unassign-task"
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  skeleton: { padding: 0 },
}));
