import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import MapPin from "~/components/MapPin";
import ClusteredMap from "~/containers/ClusteredMap";
import { getSuggestedPin } from "~/lib/import/buildImportPreview";

const CONFIRMED_VIEW = <MapPin icon="map-marker" />;
const UNCONFIRMED_VIEW = <MapPin icon="help" tone="warning" />;

export function hasSuggestedPin({ location }) {
  return Boolean(location && getSuggestedPin(location));
}

/** The pins of `items` on one map, where an outlier shows a wrong match. */
export default function PinsMap({ items, onPressItem }) {
  const { t } = useTranslation();
  const markers = useMemo(
    () =>
      items.filter(hasSuggestedPin).map((item) => {
        const { rowNumber, title, row, location } = item;
        const { lat, lng } = getSuggestedPin(location);
        return {
          id: String(rowNumber),
          lat,
          lng,
          accessibilityLabel: `${title}, ${row.address}`,
          view: location.pin ? CONFIRMED_VIEW : UNCONFIRMED_VIEW,
          onPress: () => onPressItem(item),
        };
      }),
    [items, onPressItem],
  );

  return (
    <ClusteredMap
      accessibilityLabel={t("import.mapLabel")}
      initialCoordinates={markers}
      markers={markers}
      style={StyleSheet.absoluteFill}
      testID="import-map"
    />
  );
}
