import { canDispatch } from "@crewline/functions/domain/roles";
import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { useTranslation } from "react-i18next";

import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import usePagedDocuments from "~/hooks/usePagedDocuments";
import useUserScope from "~/hooks/useUserScope";
import useUserStore from "~/hooks/useUserStore";
import buildInboxRows from "~/lib/chat/buildInboxRows";
import { matchesSearch, useFormatters } from "~/lib/format";
import {
  getRecentThreadsQuery,
  getStoredMessagesQuery,
} from "~/network/queries/chat";

/** The Inbox's `rows` that match `searchText`, each with its `personName` and `taskTitle`. */
export default function useInbox(searchText) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const { view } = useUserScope();
  const user = useCurrentUser();
  const isDispatcher = canDispatch(user);
  const members = useUserStore("dispatch", (state) => state.members);
  const unreadThreads = useUserStore("chat", (state) => state.unreadThreads);
  const { documents: threads, ...state } = usePagedDocuments(
    getRecentThreadsQuery(user),
  );
  const { documents: messages } = useDocuments(getStoredMessagesQuery(), {
    isLive: false,
  });

  const namesById = new Map(members.map(({ id, name }) => [id, name]));
  const employees = members
    .filter(isAssignable)
    .sort((left, right) => compareText(left.name, right.name));
  // A search also finds the employees whom nobody has written to.
  const searchedEmployees = searchText.trim() ? employees : [];

  function addLabels(row) {
    const { employeeId, taskId } = row;
    const taskTitle =
      view.getDocument(`tasks/${taskId}`)?.title ??
      row.taskTitle ??
      t("chat.unknownTask");
    return {
      ...row,
      personName: isDispatcher
        ? (namesById.get(employeeId) ?? t("chat.unknownEmployee"))
        : t("chat.dispatcher"),
      taskTitle: taskId ? taskTitle : null,
    };
  }

  const rows = buildInboxRows({
    threads,
    unreadThreads,
    messages,
    addresses: (isDispatcher ? searchedEmployees : [user]).map(({ id }) => ({
      employeeId: id,
    })),
    userId: user.id,
  })
    .map(addLabels)
    .filter(({ personName, taskTitle, lastMessage }) =>
      matchesSearch(
        [personName, taskTitle, lastMessage?.text].join(" "),
        searchText,
      ),
    );

  return { ...state, rows, employees, isDispatcher };
}
