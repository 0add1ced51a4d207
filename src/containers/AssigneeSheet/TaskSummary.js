import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import usePlannedTimeFormatter from "~/hooks/usePlannedTimeFormatter";
import { useFormatters } from "~/lib/format";
import { hasPin } from "~/lib/tasks/dayRules";

/** The time that the candidates are checked against, and how they are ordered. */
export default function TaskSummary({ task }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const formatPlannedTime = usePlannedTimeFormatter();
  const when = t("common.format.dateTime", {
    day: formatDay(task.scheduledDate, useNow()),
    time: formatPlannedTime(task),
  });

  return (
    <View>
      <Text numberOfLines={3}>
        {[task.title, when].filter(Boolean).join(" · ")}
      </Text>
      <Text variant="caption">
        {t(`board.assignee.${hasPin(task) ? "ranking" : "rankingWithoutPin"}`)}
      </Text>
    </View>
  );
}
