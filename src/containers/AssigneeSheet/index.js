import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { useTranslation } from "react-i18next";

import Sheet from "~/components/Sheet";
import useUserStore from "~/hooks/useUserStore";

import CandidateList from "./CandidateList";

const MIN_COUNT_FOR_SEARCH = 8;

/** `task` can be an unsaved draft. `onSelect` receives a user id, or null for unassigned. */
export default function AssigneeSheet({ task, isOpen, onClose, onSelect }) {
  const { t } = useTranslation();
  const isSearchable = useUserStore(
    "dispatch",
    ({ members }) =>
      members.filter(isAssignable).length >= MIN_COUNT_FOR_SEARCH,
  );

  function handleSelect(userId) {
    onClose();
    onSelect(userId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      isTall={isSearchable}
      onClose={onClose}
      title={t("board.assignee.title")}
      testID="assignee-sheet"
    >
      <CandidateList
        task={task}
        isSearchable={isSearchable}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
