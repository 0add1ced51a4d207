import { useTranslation } from "react-i18next";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { countTasks, hasTimeWindow } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

const TEXT_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 2 };

/** `member` is null on the row of unassigned tasks, where `hiddenCount` bars did not fit. */
export default function RowLabel({ member, tasks, hiddenCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doneCount, totalCount, openCount } = countTasks(tasks);
  const untimedCount = countTasks(
    tasks.filter((task) => !hasTimeWindow(task)),
  ).totalCount;
  const progress =
    totalCount > 0
      ? t("board.member.shortProgress", { doneCount, taskCount: totalCount })
      : t("board.member.noTasks");

  return (
    <Touchable
      onPress={onPress}
      style={styles.label}
      testID={`timeline-label-${member?.id ?? "unassigned"}`}
    >
      <Text
        {...TEXT_PROPS}
        variant="caption"
        weight="bold"
        color={member ? "text" : "warning"}
      >
        {member?.name ?? t("board.unassigned")}
      </Text>
      <Text {...TEXT_PROPS} variant="small">
        {member
          ? progress
          : t("board.timeline.taskCount", { count: openCount })}
      </Text>
      {untimedCount > 0 ? (
        <Text {...TEXT_PROPS} variant="small">
          {t("board.timeline.untimedCount", { count: untimedCount })}
        </Text>
      ) : null}
      {hiddenCount > 0 ? (
        <Text {...TEXT_PROPS} variant="small" weight="semiBold" color="primary">
          {t("board.timeline.hiddenCount", { count: hiddenCount })}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  label: {
    flexGrow: 1,
    justifyContent: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
}));
