import { useSyncExternalStore } from "react";

import useUserScope from "./useUserScope";

export default function useCompany() {
  const { view, getCompany } = useUserScope();
  return useSyncExternalStore(view.subscribe, getCompany);
}
