import { useTranslation } from "react-i18next";

import Sheet from "~/components/Sheet";

import CandidateList from "./CandidateList";

/** `task` can be an unsaved draft. `onSelect` receives a user id, or null for unassigned. */
export default function AssigneeSheet({ task, isOpen, onClose, onSelect }) {
  const { t } = useTranslation();

  function handleSelect(userId) {
    onClose();
    onSelect(userId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      isTall
      onClose={onClose}
      title={t("board.assignee.title")}
      testID="assignee-sheet"
    >
      <CandidateList task={task} onSelect={handleSelect} />
    </Sheet>
  );
}
