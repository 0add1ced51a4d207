import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "~/components/Screen";
import useHardwareBack from "~/components/useHardwareBack";
import ClusteredMap from "~/containers/ClusteredMap";
import LocationBanner from "~/containers/LocationBanner";
import useActions from "~/hooks/useActions";
import useCurrentUser from "~/hooks/useCurrentUser";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import { createThemedStyles } from "~/theme";

import MapNotice from "./MapNotice";
import MapSearch, { SEARCH_BAR_HEIGHT } from "./MapSearch";
import PinCard from "./PinCard";
import { toPointPin } from "./pins";
import PointEditor from "./PointEditor";
import PointListSheet from "./PointListSheet";
import useCamera from "./useCamera";
import useMarkers from "./useMarkers";
import useOwnPosition from "./useOwnPosition";
import usePins from "./usePins";
import usePointEditing from "./usePointEditing";

/** A dispatcher gets the pins of the task's assignee, without a position or editing. */
export default function MapScene({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isEmployee = useCurrentUser().role === "employee";
  const { requestAccess } = useActions("permissions");
  const [panelHeight, setPanelHeight] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);

  const { pins, selectedPin, selectPin, ...pinsState } = usePins({
    taskId: route.params?.taskId,
    isEmployee,
  });
  const position = useOwnPosition({ isEnabled: isEmployee });
  const { mapRef, initialCamera, focusOn, showAll } = useCamera({
    pins,
    fix: position.fix,
    ...pinsState,
  });
  const pointPins = pins.filter(({ type }) => type === "point");
  const editing = usePointEditing({ pointCount: pointPins.length });
  const { markers, fixedMarkers } = useMarkers({
    pins,
    selectedPin,
    draftPoint: editing.point,
    onSelect: selectPin,
  });

  function revealPin(pin) {
    selectPin(pin);
    focusOn(pin);
  }

  function markPosition(fix) {
    focusOn(fix);
    editing.startMarking(fix);
  }

  function handleMapPress() {
    Keyboard.dismiss();
    selectPin(null);
  }

  // From the card of the task that opened the map, back returns to that task.
  const isCardDismissable =
    selectedPin !== null && selectedPin !== pinsState.requestedPin;
  useHardwareBack(() => selectPin(null), isFocused && isCardDismissable);

  useEffect(() => {
    if (isEmployee) requestAccess("location");
  }, [isEmployee, requestAccess]);

  useHeaderOptions({
    actions: [
      isEmployee && {
        icon: "format-list-bulleted",
        label: t("map.point.listTitle"),
        onPress: () => setIsListOpen(true),
        testID: "map-point-list",
      },
    ],
  });

  const controls = [
    pins.length > 1 && {
      icon: "arrow-expand-all",
      accessibilityLabel: t("map.showAll"),
      onPress: showAll,
      testID: "map-show-all",
    },
    isEmployee && {
      icon: "map-marker-plus-outline",
      accessibilityLabel: t("map.markPosition"),
      onPress: () => position.runWithAccurateFix(markPosition),
      testID: "map-mark-position",
    },
    isEmployee && {
      icon: position.fix ? "crosshairs-gps" : "crosshairs-question",
      accessibilityLabel: t("map.recentre"),
      onPress: () => position.runWithFix(focusOn),
      testID: "map-recentre",
    },
  ];

  return (
    <Screen
      hasBottomInset={false}
      header={isEmployee ? <LocationBanner /> : null}
      testID="map-screen"
    >
      <ClusteredMap
        ref={mapRef}
        {...initialCamera}
        markers={markers}
        fixedMarkers={[...position.markers, ...fixedMarkers]}
        circles={position.circles}
        // A card leaves a small phone room for one control only.
        controls={selectedPin ? controls.slice(-1) : controls}
        padding={{ top: SEARCH_BAR_HEIGHT, bottom: panelHeight }}
        onPress={handleMapPress}
        onLongPress={isEmployee ? editing.startMarking : undefined}
        accessibilityLabel={t("map.label")}
        style={styles.map}
        testID="map"
      />
      <View
        onLayout={({ nativeEvent }) =>
          setPanelHeight(nativeEvent.layout.height)
        }
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        {selectedPin ? (
          <PinCard
            pin={selectedPin}
            fix={position.fix}
            editing={isEmployee ? editing : null}
            onClose={() => selectPin(null)}
          />
        ) : (
          <MapNotice
            {...pinsState}
            hasHint={isEmployee && pinsState.hasNoPoints}
          />
        )}
      </View>
      <MapSearch pins={pins} onSelect={revealPin} />
      <PointListSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        pins={pointPins}
        onSelect={revealPin}
      />
      {editing.point ? (
        <PointEditor
          point={editing.point}
          onSaved={(point) => selectPin(toPointPin(point))}
          onClose={editing.closeEditor}
        />
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  map: { flex: 1 },
  panel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: "60%",
    pointerEvents: "box-none",
  },
}));
