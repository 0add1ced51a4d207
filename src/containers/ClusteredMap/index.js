import { useCallback, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ActionSheet from "~/components/ActionSheet";
import MapButton from "~/components/MapButton";
import useAdapters from "~/hooks/useAdapters";
import { createThemedStyles, useTheme } from "~/theme";

import ClusterPin from "./ClusterPin";
import useClusters from "./useClusters";

const NO_MARKERS = [];
const NO_OVERLAY = { markers: NO_MARKERS };

/**
 * The MapView adapter in the app's theme. `markers` merge where they overlap;
 * `fixedMarkers` never do. The markers of `overlay`, which has the options of
 * useClusters, merge only with each other. `controls` are MapButton props, stacked
 * above the bottom `padding`. Memoize the marker arrays: a new view is drawn anew.
 */
export default function ClusteredMap({
  ref,
  markers = NO_MARKERS,
  fixedMarkers = NO_MARKERS,
  overlay = NO_OVERLAY,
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
  const mapRef = useRef(null);
  const [region, setRegion] = useState(null);
  const [listedMarkers, setListedMarkers] = useState(null);
  useImperativeHandle(ref, () => mapRef.current);

  const expandCluster = useCallback(({ members, expansionRegion }) => {
    if (expansionRegion) {
      mapRef.current.centerOn(expansionRegion);
    } else {
      setListedMarkers(members);
    }
  }, []);
  const describeCluster = useCallback(
    ({ length: count }) => ({
      accessibilityLabel: t("map.cluster", { count }),
      view: <ClusterPin count={count} />,
    }),
    [t],
  );
  const clusterOptions = { region, onExpand: expandCluster };
  const groupedMarkers = useClusters({
    markers,
    describeCluster,
    ...clusterOptions,
  });
  const overlayMarkers = useClusters({ ...overlay, ...clusterOptions });

  function handleRegionChange(nextRegion) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  return (
    <View style={style}>
      <MapView
        ref={mapRef}
        isDark={dark}
        markers={[...groupedMarkers, ...overlayMarkers, ...fixedMarkers]}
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

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: {
    position: "absolute",
    right: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
}));
