import { StyleSheet, View } from "react-native";

import HourGrid from "~/components/Gantt/HourGrid";
import NowLine from "~/components/Gantt/NowLine";

import NameColumn from "./NameColumn";

/** The hour lines and the current time, drawn once behind all rows. */
export default function Backdrop({ scale, scrollX, nowMs }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <NameColumn scrollX={scrollX} />
      <View style={{ width: scale.width }}>
        <HourGrid scale={scale} />
        <NowLine scale={scale} nowMs={nowMs} hasDot={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexDirection: "row", pointerEvents: "none" },
});
