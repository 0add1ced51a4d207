import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import WorkStatusChip from "~/containers/WorkStatusChip";
import { createStyles } from "~/theme";

export default function BottomBar() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <WorkStatusChip
        onPress={() => navigation.navigate("Status")}
        testID="tasks-work-status"
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
}));
