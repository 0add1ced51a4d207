import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import useUserScope from "~/hooks/useUserScope";

const SAMPLE_INTERVAL_MS = 1000;

/** The company's users, read once a second and only while the tab is focused: a large team reports several positions a second. */
export default function useSampledUsers() {
  const { dispatch } = useUserScope().stores;
  const [users, setUsers] = useState(() => dispatch.getState().users);

  useFocusEffect(
    useCallback(() => {
      const sampleUsers = () => setUsers(dispatch.getState().users);
      const timer = setInterval(sampleUsers, SAMPLE_INTERVAL_MS);
      sampleUsers();
      return () => clearInterval(timer);
    }, [dispatch]),
  );

  return users;
}
