import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { getInitialRegion } from "~/platform/MapView/regions";

import MapMarker from "./MapMarker";
import {
  createViewport,
  panCamera,
  unprojectPixel,
  zoomCamera,
} from "./projection";
import Shapes from "./Shapes";
import Streets from "./Streets";
import useCamera from "./useCamera";
import usePointerGesture, { getLocalPixel } from "./usePointerGesture";

// Used until the first layout event, which a test renderer never sends.
const DEFAULT_SIZE = { width: 390, height: 600 };
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** A map of invented streets with the props of src/platform/MapView and a true projection. */
export default function MapView({
  ref,
  initialRegion,
  initialCoordinates,
  markers = [],
  polylines = [],
  circles = [],
  padding,
  isDark = false,
  isInteractive = true,
  onPress,
  onLongPress,
  onRegionChange,
  style,
  ...viewProps
}) {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const viewport = createViewport(size, padding);
  const { camera, updateCamera, setIsMoving } = useCamera({
    ref,
    initialRegion: getInitialRegion({ initialRegion, initialCoordinates }),
    viewport,
    onRegionChange,
  });

  const handleHold = (pixel) =>
    onLongPress?.(unprojectPixel(pixel, camera, viewport));
  const pointerProps = usePointerGesture({
    onTap: (pixel) => onPress?.(unprojectPixel(pixel, camera, viewport)),
    onHold: handleHold,
    onDrag(movement) {
      setIsMoving(true);
      updateCamera((previous) => panCamera(previous, movement));
    },
    onDragEnd: () => setIsMoving(false),
  });

  function handleWheel(event) {
    const pixel = getLocalPixel(event, event.currentTarget);
    const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    updateCamera((previous) => zoomCamera(previous, factor, pixel, viewport));
  }

  function handleContextMenu(event) {
    event.preventDefault();
    handleHold(getLocalPixel(event, event.currentTarget));
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a size of 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      style={[styles.container, style]}
      onLayout={handleLayout}
      {...viewProps}
    >
      <View
        style={[styles.surface, !isInteractive && styles.preview]}
        onWheel={handleWheel}
        onContextMenu={handleContextMenu}
        {...pointerProps}
      >
        <Svg width={size.width} height={size.height}>
          <Streets camera={camera} viewport={viewport} isDark={isDark} />
          <Shapes
            circles={circles}
            polylines={polylines}
            camera={camera}
            viewport={viewport}
          />
        </Svg>
        {markers.map((marker) => (
          <MapMarker
            key={marker.id}
            marker={marker}
            camera={camera}
            viewport={viewport}
            onPress={() => marker.onPress?.()}
            onDragEnd={(coordinate) => marker.onDragEnd?.(coordinate)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  surface: {
    position: "absolute",
    inset: 0,
    userSelect: "none",
    touchAction: "none",
  },
  preview: { pointerEvents: "none" },
});
