import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import ListRow from "~/components/ListRow";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import usePlannedTimeFormatter from "~/hooks/usePlannedTimeFormatter";

export default function UnassignedRow({ task, onPress, onAssign }) {
  const { t } = useTranslation();
  const formatPlannedTime = usePlannedTimeFormatter();

  return (
    <ListRow
      title={task.title}
      subtitle={
        <Text variant="caption" numberOfLines={2}>
          {[formatPlannedTime(task), task.address].filter(Boolean).join(" · ")}
        </Text>
      }
      trailing={<SyncMark syncState={task.syncState} />}
      action={
        <Button
          variant="tonal"
          isCompact
          label={t("board.actions.assign")}
          accessibilityLabel={t("board.actions.assignTitle", {
            title: task.title,
          })}
          onPress={() => onAssign(task)}
          style={styles.button}
          testID={`assign-${task.id}`}
        />
      }
      onPress={() => onPress(task)}
      testID={`unassigned-${task.id}`}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 80, marginVertical: 4 },
});
