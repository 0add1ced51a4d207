import { useNavigation } from "@react-navigation/native";

import Card from "~/components/Card";
import { createThemedStyles } from "~/theme";

import StopRow from "./StopRow";

/** The selected stop, over the map. It opens the stop's task when there is one. */
export default function StopCard({ stop, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTask = () =>
    navigation.navigate("TaskDetail", { taskId: stop.task.id }, { pop: true });

  return (
    <Card style={[styles.card, style]}>
      <StopRow
        stop={stop}
        isSelected
        titleLineCount={1}
        trailing={null}
        onPress={stop.task ? openTask : undefined}
        testID="stop-card"
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  card: {
    paddingVertical: spacing.xs,
    borderColor: colors.floatingBorder,
    boxShadow: shadows.floating,
  },
}));
