import { createContext, useContext, useEffect, useId, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

const OverlayStackContext = createContext(null);

/** Tracks the open overlays in the order of opening, for `useOverlayLayer` and `BaseLayer`. */
export function OverlayStackProvider({ children }) {
  const [store] = useState(() => createStore(() => ({ overlayIds: [] })));
  return <OverlayStackContext value={store}>{children}</OverlayStackContext>;
}

/** TalkBack ignores `accessibilityViewIsModal`, so on Android each covered layer hides itself. */
function useImportance(layerId) {
  return useStore(useContext(OverlayStackContext), ({ overlayIds }) =>
    Platform.OS === "android" && overlayIds.at(-1) !== layerId
      ? "no-hide-descendants"
      : "auto",
  );
}

export function useIsOverlayOpen() {
  return useStore(
    useContext(OverlayStackContext),
    ({ overlayIds }) => overlayIds.length > 0,
  );
}

/** Adds an overlay to the stack while it is mounted. Returns its `importantForAccessibility`. */
export function useOverlayLayer() {
  const store = useContext(OverlayStackContext);
  const overlayId = useId();

  useEffect(() => {
    store.setState(({ overlayIds }) => ({
      overlayIds: [...overlayIds, overlayId],
    }));
    return () =>
      store.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [overlayId, store]);

  return useImportance(overlayId);
}

/** The screens, which every overlay covers. */
export function BaseLayer({ children }) {
  return (
    <View
      // A view that Android flattens and unflattens would remount its native children.
      collapsable={false}
      importantForAccessibility={useImportance(undefined)}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
