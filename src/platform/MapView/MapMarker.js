import { useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import { fromLatLng, toLatLng } from "./regions";

const RASTERIZATION_DELAY_MS = 500;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export default function MapMarker({ marker }) {
  const { view, anchor = "center" } = marker;
  const [rasterizedView, setRasterizedView] = useState(null);
  const [viewHeight, setViewHeight] = useState(0);

  // tracksViewChanges redraws the marker on every frame, so it is on only after view changes.
  useEffect(() => {
    const timer = setTimeout(
      () => setRasterizedView(view),
      RASTERIZATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [view]);

  return (
    <Marker
      coordinate={toLatLng(marker)}
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps reads anchor; Apple Maps reads centerOffset.
      anchor={ANCHORS[anchor]}
      centerOffset={{ x: 0, y: (0.5 - ANCHORS[anchor].y) * viewHeight }}
      zIndex={marker.zIndex}
      draggable={marker.isDraggable}
      tracksViewChanges={rasterizedView !== view}
      stopPropagation
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) =>
        marker.onDragEnd?.(fromLatLng(event.nativeEvent.coordinate))
      }
    >
      {view && (
        <View
          collapsable={false}
          onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        >
          {view}
        </View>
      )}
    </Marker>
  );
}
