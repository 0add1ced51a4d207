import { createContext, useContext, useEffect, useId, useState } from "react";
import { createStore, useStore } from "zustand";

const FooterHeightsContext = createContext(null);

/** Tracks the footer height of each mounted Screen, in the order of mounting. */
export function FooterHeightsProvider({ children }) {
  const [store] = useState(() => createStore(() => ({})));
  return <FooterHeightsContext value={store}>{children}</FooterHeightsContext>;
}

export function useReportFooterHeight(height) {
  const store = useContext(FooterHeightsContext);
  const screenId = useId();

  useEffect(() => {
    store.setState({ [screenId]: height });
  }, [height, screenId, store]);

  useEffect(
    () => () => {
      const otherHeights = { ...store.getState() };
      delete otherHeights[screenId];
      store.setState(otherHeights, true);
    },
    [screenId, store],
  );
}

/** The footer height of the Screen that was mounted last, which is the visible one. */
export function useFooterHeight() {
  return useStore(
    useContext(FooterHeightsContext),
    (heightsByScreenId) => Object.values(heightsByScreenId).at(-1) ?? 0,
  );
}
