import { useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView, { Circle, Polyline } from "react-native-maps";

import env from "~/lib/env";

import MapMarker from "./MapMarker";
import {
  fromLatLng,
  fromNativeRegion,
  getBoundingRegion,
  getInitialRegion,
  toLatLng,
  toNativeRegion,
} from "./regions";

const DASH_PATTERN = [8, 8];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function animateToTarget(nativeMap, target) {
  if (target.latDelta) {
    nativeMap.animateToRegion(toNativeRegion(target));
  } else {
    nativeMap.animateCamera({ center: toLatLng(target) });
  }
}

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
  const mapRef = useRef(null);
  const [region, setRegion] = useState(() =>
    getInitialRegion({ initialRegion, initialCoordinates }),
  );
  const [initialPadding] = useState(padding);
  // A change of colorScheme creates a new native map, which is not ready yet.
  const colorScheme = isDark ? "dark" : "light";
  const [readyColorScheme, setReadyColorScheme] = useState(null);
  const isReady = readyColorScheme === colorScheme;
  if (readyColorScheme && !isReady) {
    setReadyColorScheme(null);
  }

  // The native map ignores camera commands until it is ready.
  const isReadyRef = useRef(false);
  const deferredTargetRef = useRef(null);

  function moveCamera(target) {
    if (isReadyRef.current) {
      animateToTarget(mapRef.current, target);
    } else {
      deferredTargetRef.current = target;
    }
  }

  useLayoutEffect(() => {
    isReadyRef.current = isReady;
    if (isReady && deferredTargetRef.current) {
      animateToTarget(mapRef.current, deferredTargetRef.current);
      deferredTargetRef.current = null;
    }
  }, [isReady]);

  useImperativeHandle(ref, () => ({
    centerOn: moveCamera,
    fitToCoordinates(coordinates) {
      if (coordinates.length > 0) {
        moveCamera(getBoundingRegion(coordinates));
      }
    },
  }));

  function handleMapReady() {
    setReadyColorScheme(colorScheme);
    onRegionChange?.(region);
  }

  function handleRegionChange(nativeRegion) {
    const nextRegion = fromNativeRegion(nativeRegion);
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  function handlePress({ nativeEvent }) {
    // Android also reports a press on a marker as a press on the map.
    if (nativeEvent.action !== "marker-press") {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.preview, style]}
      {...viewProps}
    >
      <NativeMapView
        // Android reads userInterfaceStyle only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={env.mapProvider}
        userInterfaceStyle={colorScheme}
        initialRegion={toNativeRegion(region)}
        // Android crashes when mapPadding changes between layout and onMapReady.
        mapPadding={{ ...NO_PADDING, ...(isReady ? padding : initialPadding) }}
        // Android ignores userInterfaceStyle when liteMode is set, even to false.
        liteMode={!isInteractive && !isDark ? true : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
        onLongPress={(event) =>
          onLongPress?.(fromLatLng(event.nativeEvent.coordinate))
        }
      >
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            center={toLatLng(circle)}
            radius={circle.radiusM}
            fillColor={circle.fillColor}
            strokeColor={circle.strokeColor ?? circle.fillColor}
          />
        ))}
        {polylines.map(({ id, coordinates, color, width = 4, isDashed }) => (
          <Polyline
            key={id}
            coordinates={coordinates.map(toLatLng)}
            strokeColor={color}
            strokeWidth={width}
            lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          />
        ))}
        {markers.map((marker) => (
          <MapMarker key={marker.id} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  preview: { pointerEvents: "none" },
});
