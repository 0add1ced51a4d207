import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { projectCoordinate, unprojectPixel } from "./projection";
import usePointerGesture from "./usePointerGesture";

/** onPress and onDragEnd are props so that Testing Library's fireEvent finds them. */
export default function MapMarker({
  marker,
  camera,
  viewport,
  onPress,
  onDragEnd,
}) {
  const [draggedPixel, setDraggedPixel] = useState(null);
  const pixel = draggedPixel ?? projectCoordinate(marker, camera, viewport);

  const pointerProps = usePointerGesture({
    onTap: () => onPress(),
    onDrag({ dx, dy }) {
      if (marker.isDraggable) {
        setDraggedPixel((previous) => ({
          x: (previous ?? pixel).x + dx,
          y: (previous ?? pixel).y + dy,
        }));
      }
    },
    onDragEnd() {
      if (marker.isDraggable) {
        onDragEnd(unprojectPixel(pixel, camera, viewport));
        setDraggedPixel(null);
      }
    },
  });

  const translateY = marker.anchor === "bottom" ? "-100%" : "-50%";
  return (
    <View
      accessible
      role={marker.onPress ? "button" : "img"}
      aria-label={marker.accessibilityLabel}
      style={[
        styles.marker,
        {
          left: pixel.x,
          top: pixel.y,
          zIndex: marker.zIndex,
          transform: [{ translateX: "-50%" }, { translateY }],
        },
      ]}
      {...pointerProps}
    >
      {marker.view ?? <View style={styles.defaultPin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", cursor: "pointer" },
  defaultPin: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: "#ffffff",
    backgroundColor: "#c92a2a",
  },
});
