import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

export default function TaskProgress({ doneCount, taskCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    taskCount > 0
      ? t("board.member.progress", { doneCount, taskCount })
      : t("board.member.noTasks");

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          tone="success"
          progress={taskCount > 0 ? doneCount / taskCount : 0}
        />
      </View>
      <Text variant="small">{label}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flex: 1 },
}));
