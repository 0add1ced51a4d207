import { createContext, use } from "react";

export const BoardContext = createContext(null);

/** The result of `useBoardData`, shared by the tabs. */
export function useBoard() {
  return use(BoardContext);
}
