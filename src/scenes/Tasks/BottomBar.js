import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import RecordingBar from "~/containers/RecordingBar";
import WorkStatusChip from "~/containers/WorkStatusChip";
import { createThemedStyles } from "~/theme";

export default function BottomBar() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <WorkStatusChip
          onPress={() => navigation.navigate("Status")}
          testID="tasks-work-status"
        />
      </View>
      <RecordingBar />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The recording's figures truncate before the status does.
  status: { maxWidth: "50%", paddingVertical: spacing.md },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    // RecordingBar is a full touch target, so it takes the place of the footer's padding.
    marginVertical: -spacing.md,
  },
}));
