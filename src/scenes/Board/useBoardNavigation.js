import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

/** Where the Board's rows lead. The functions keep their identity for one `day`. */
export default function useBoardNavigation(day) {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openTask: ({ id }) => navigation.navigate("TaskDetail", { taskId: id }),
      openEmployee: (userId) =>
        navigation.navigate("Employee", { userId, day }),
      createTask: (params) =>
        navigation.navigate("TaskEditor", { day, ...params }),
    }),
    [navigation, day],
  );
}
