import useUserStore from "./useUserStore";

export default function useOwnPosition() {
  return useUserStore("position", ({ recentFixes }) => recentFixes?.at(-1));
}
