import { useStore } from "zustand";

import useUserScope from "./useUserScope";

export default function useUserStore(name, selector) {
  return useStore(useUserScope().stores[name], selector);
}
