import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import MapPin from "~/components/MapPin";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import { createStyles, useTheme } from "~/theme";

const WORLD_REGION = { lat: 20, lng: 0, latDelta: 120, lngDelta: 120 };
const AREA_DELTAS = { latDelta: 0.05, lngDelta: 0.05 };

/** An unknown address opens where the file's other tasks are. */
function getInitialRegion({ pin, match }, tasks) {
  if (pin || (match && match.precision !== "town")) {
    const { lat, lng } = pin ?? match;
    return { lat, lng };
  }
  const center = match ?? tasks.find((task) => task.lat !== null);
  return center
    ? { lat: center.lat, lng: center.lng, ...AREA_DELTAS }
    : WORLD_REGION;
}

export default function PinDialog({ item: { row, location }, tasks, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { MapView } = useAdapters();
  const { choosePin } = useActions("import");
  // A town's centre is never the site, so it is not offered as the pin.
  const [pin, setPin] = useState(
    location.pin ??
      (location.match?.precision === "town" ? null : location.match),
  );

  function answerWith(chosenPin) {
    choosePin(row.address, chosenPin);
    onClose();
  }

  const marker = pin && {
    id: "pin",
    lat: pin.lat,
    lng: pin.lng,
    accessibilityLabel: t("import.pinLabel", { address: row.address }),
    view: <MapPin icon="map-marker" />,
    isDraggable: true,
    onDragEnd: setPin,
  };

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={row.address}
      message={t(pin ? "import.pinInstruction" : "import.placePinInstruction")}
      testID="import-pin-dialog"
    >
      <View style={styles.frame}>
        <MapView
          style={styles.map}
          isDark={theme.dark}
          initialRegion={getInitialRegion(location, tasks)}
          markers={marker ? [marker] : []}
          onPress={setPin}
          accessibilityLabel={t("import.mapLabel")}
          testID="import-pin-map"
        />
      </View>
      <Button
        label={t("import.usePin")}
        isDisabled={!pin}
        onPress={() => answerWith({ lat: pin.lat, lng: pin.lng })}
      />
      <Button
        variant="text"
        label={t("import.skipPin")}
        onPress={() => answerWith(null)}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ radii }) => ({
  frame: { height: 240, overflow: "hidden", borderRadius: radii.card },
  map: { flex: 1 },
}));
