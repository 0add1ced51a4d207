import { getSide } from "@crewline/functions/domain/chat/threads";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";

import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useCurrentUser from "~/hooks/useCurrentUser";
import useDocument from "~/hooks/useDocument";
import usePagedDocuments from "~/hooks/usePagedDocuments";
import buildMessageRows from "~/lib/chat/buildMessageRows";
import createScopedLogger from "~/lib/createScopedLogger";
import { getRecentMessagesQuery, getThreadQuery } from "~/network/queries/chat";

const logger = createScopedLogger("chat");

/** The thread's summary and message rows. It marks them read while the user can see them. */
export default function useThread(address) {
  const { appState } = useAdapters();
  const { id: userId, companyId } = useCurrentUser();
  const { getReadUpTo, markThreadRead } = useActions("chat");
  const { document: thread } = useDocument(getThreadQuery(address));
  const { documents: messages, ...listState } = usePagedDocuments(
    getRecentMessagesQuery(companyId, address),
  );
  const [unreadRange] = useState(() => ({
    after: getReadUpTo(address),
    upTo: thread?.lastMessageAt ?? 0,
  }));

  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  useEffect(() => {
    if (isFocused && isActive) {
      markThreadRead(address, messages).catch((error) =>
        logger.logWarning(error.message),
      );
    }
  }, [address, isActive, isFocused, markThreadRead, messages]);

  const rows = useMemo(
    () => buildMessageRows({ messages, thread, address, userId, unreadRange }),
    [address, messages, thread, unreadRange, userId],
  );
  return { ...listState, thread, rows, side: getSide(address, userId) };
}
