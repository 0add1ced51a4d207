import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import Sheet from "~/components/Sheet";

import PinRow from "./PinRow";

export default function PointListSheet({ isOpen, onClose, pins, onSelect }) {
  const { t } = useTranslation();
  if (!isOpen) return null;

  const newestFirstPins = [...pins].sort(
    (first, second) => second.point.createdAt - first.point.createdAt,
  );

  function handleSelect(pin) {
    onClose();
    onSelect(pin);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("map.point.listTitle")}
      testID="point-list"
    >
      <View>
        {newestFirstPins.map((pin) => (
          <PinRow key={pin.id} pin={pin} onPress={handleSelect} />
        ))}
      </View>
      {pins.length === 0 ? (
        <EmptyState
          isCompact
          icon="map-marker-star-outline"
          title={t("map.point.emptyTitle")}
          message={t("map.point.emptyMessage")}
        />
      ) : null}
    </Sheet>
  );
}
