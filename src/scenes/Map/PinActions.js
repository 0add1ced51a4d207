import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import IconButton from "~/components/IconButton";
import useDirections from "~/hooks/useDirections";
import { createThemedStyles } from "~/theme";

export default function PinActions({ pin, editing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { lat, lng, title, task, point } = pin;

  // `pop` returns to the task's screen if the map was opened from it.
  const openTask = () =>
    navigation.navigate("TaskDetail", { taskId: task.id }, { pop: true });

  return (
    <View style={styles.row}>
      <ButtonRow style={styles.buttons}>
        <Button
          variant="tonal"
          isCompact
          icon="directions"
          label={t("taskDetail.navigate")}
          onPress={() => openDirections(pin)}
          testID="pin-navigate"
        />
        {task ? (
          <Button
            isCompact
            label={t("map.openTask")}
            onPress={openTask}
            testID="pin-open-task"
          />
        ) : null}
        {editing && pin.type === "address" ? (
          <Button
            isCompact
            label={t("map.point.mark")}
            onPress={() => editing.startMarking({ lat, lng, label: title })}
            testID="pin-mark"
          />
        ) : null}
      </ButtonRow>
      {editing && point ? (
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t("map.point.editTitle")}
            onPress={() => editing.startEditing(point)}
            testID="point-edit"
          />
          <IconButton
            icon="delete-outline"
            color="danger"
            accessibilityLabel={t("map.point.delete")}
            onPress={() => editing.requestDeletion(point)}
            testID="point-delete"
          />
        </>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  buttons: { flex: 1 },
}));
