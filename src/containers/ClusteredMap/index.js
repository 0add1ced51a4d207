import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import ActionSheet from "~/components/ActionSheet";
import MapButton from "~/components/MapButton";
import useAdapters from "~/hooks/useAdapters";
import createClusterIndex from "~/lib/map/createClusterIndex";
import { createStyles, useTheme } from "~/theme";

import ClusterPin from "./ClusterPin";

const NO_MARKERS = [];

/**
 * The MapView adapter in the app's theme. `markers` merge where they overlap;
 * `fixedMarkers` never do. `controls` are MapButton props, stacked above the
 * bottom `padding`. Memoize both marker arrays: a new view is drawn anew.
 */
export default function ClusteredMap({
  ref,
  markers = NO_MARKERS,
  fixedMarkers = NO_MARKERS,
  controls = [],
  padding,
  onRegionChange,
  style,
  ...mapProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useTheme();
  const { MapView } = useAdapters();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const [region, setRegion] = useState(null);
  const [listedMarkers, setListedMarkers] = useState(null);
  useImperativeHandle(ref, () => mapRef.current);

  const index = useMemo(
    () => createClusterIndex(markers, width),
    [markers, width],
  );

  const groupedMarkers = useMemo(() => {
    if (!region) return markers;

    function expandCluster(cluster) {
      const expansionRegion = index.getExpansionRegion(cluster, region);
      if (expansionRegion) {
        mapRef.current.centerOn(expansionRegion);
      } else {
        setListedMarkers(cluster.members);
      }
    }

    const { clusters, singleMarkers } = index.groupMarkers(region);
    const clusterMarkers = clusters.map((cluster) => ({
      id: `cluster-${cluster.id}`,
      lat: cluster.lat,
      lng: cluster.lng,
      accessibilityLabel: t("map.cluster", { count: cluster.members.length }),
      view: <ClusterPin count={cluster.members.length} />,
      onPress: () => expandCluster(cluster),
    }));
    return [...singleMarkers, ...clusterMarkers];
  }, [index, markers, region, t]);

  function handleRegionChange(nextRegion) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  return (
    <View style={style}>
      <MapView
        ref={mapRef}
        isDark={dark}
        markers={[...groupedMarkers, ...fixedMarkers]}
        padding={padding}
        onRegionChange={handleRegionChange}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      <View style={[styles.controls, { bottom: padding?.bottom ?? 0 }]}>
        {controls.filter(Boolean).map((control) => (
          <MapButton key={control.accessibilityLabel} {...control} />
        ))}
      </View>
      <ActionSheet
        isOpen={listedMarkers !== null}
        onClose={() => setListedMarkers(null)}
        title={t("map.samePosition")}
        actions={(listedMarkers ?? []).map((marker) => ({
          label: marker.accessibilityLabel,
          icon: marker.icon ?? "map-marker-outline",
          onPress: () => marker.onPress?.(),
        }))}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    position: "absolute",
    right: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
}));
