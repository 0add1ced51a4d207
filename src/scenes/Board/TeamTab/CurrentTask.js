import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

const STARTED_STATUSES = ["en_route", "in_progress"];
const NEXT_APPEARANCE = { icon: "arrow-right", tone: "secondary" };

/** The open task that a person is on, or has next. */
export default function CurrentTask({ task }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { status, plannedStart, title } = task;
  const isStarted = STARTED_STATUSES.includes(status);
  const { icon, tone } = isStarted
    ? TASK_STATUS_APPEARANCE[status]
    : NEXT_APPEARANCE;

  function getPrefix() {
    if (isStarted) {
      return t(`common.taskStatus.${status}`);
    }
    return plannedStart === null
      ? t("board.member.next")
      : t("board.member.nextAt", { time: formatTime(plannedStart) });
  }

  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={tone} />
      <Text
        variant="caption"
        color="text"
        numberOfLines={2}
        style={styles.text}
      >
        {t("board.member.currentTask", { prefix: getPrefix(), title })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
}));
