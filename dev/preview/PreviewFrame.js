import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import Panel from "./Panel";

export const READY_EVENT = "crewline-ready";

/**
 * Shows the app in a phone-sized iframe, beside the panel that drives its fakes.
 * Inside an iframe, window dimensions, dialogs and sheets are those of a phone.
 */
export default function PreviewFrame() {
  const [adapters, setAdapters] = useState(null);

  useEffect(() => {
    const handleReady = (event) => setAdapters(event.detail);
    window.addEventListener(READY_EVENT, handleReady);
    return () => window.removeEventListener(READY_EVENT, handleReady);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Crewline" src="/" style={iframeStyle} />
      </View>
      {adapters && <Panel adapters={adapters} />}
    </View>
  );
}

const iframeStyle = { flex: 1, border: 0 };

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    padding: 16,
    backgroundColor: "#dde4ec",
  },
  phone: {
    boxSizing: "content-box",
    width: 390,
    height: 844,
    maxHeight: "97%",
    overflow: "hidden",
    borderWidth: 8,
    borderRadius: 28,
    borderColor: "#0f151c",
  },
});
