import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import useIsOffline from "~/hooks/useIsOffline";
import useNow from "~/hooks/useNow";

import HistoryEntry from "./HistoryEntry";

function getNoticeKey(
  { entries, isConfirmed, isLoading, hasError },
  isOffline,
) {
  if (isLoading) return "common.loading";
  if (hasError) return "taskDetail.history.error";
  if (isOffline && !isConfirmed) return "taskDetail.history.offline";
  return entries.length === 0 ? "taskDetail.history.empty" : null;
}

/** `history` is the result of `useTaskHistory`. */
export default function HistoryCard({ task, history, onScan }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const noticeKey = getNoticeKey(history, useIsOffline());
  const { entries } = history;

  return (
    <Card testID="task-history">
      <SectionTitle
        title={t("taskDetail.history.title")}
        action={
          onScan && {
            label: t("taskDetail.history.scan"),
            icon: "nfc",
            onPress: onScan,
            testID: "history-scan",
          }
        }
      />
      <View>
        {entries.map((entry, index) => (
          <HistoryEntry
            key={entry.id}
            task={task}
            entry={entry}
            nowMs={nowMs}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
      {noticeKey ? <Text variant="caption">{t(noticeKey)}</Text> : null}
    </Card>
  );
}
