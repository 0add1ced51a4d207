import { createContext, use } from "react";

export const UserScopeContext = createContext(null);

/** The signed-in user's stores and sync. */
export default function useUserScope() {
  return use(UserScopeContext);
}
