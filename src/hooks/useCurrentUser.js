import { useSyncExternalStore } from "react";

import useUserScope from "./useUserScope";

export default function useCurrentUser() {
  const { view, getUser } = useUserScope();
  return useSyncExternalStore(view.subscribe, getUser);
}
