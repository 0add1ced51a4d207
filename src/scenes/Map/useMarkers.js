import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import MapPin from "~/components/MapPin";

import { toPointPin } from "./pins";

function describePin({ type, title, number, task }, t) {
  if (type !== "task") return t(`map.${type}Pin`, { title });
  return t(number ? "map.taskPin" : "map.unnumberedTaskPin", {
    number,
    title,
    status: t(`common.taskStatus.${task.status}`),
  });
}

function toMarker(pin, { isSelected = false, onSelect, t }) {
  const isDone = pin.task?.status === "done";
  const icon = isDone ? "check" : pin.icon;
  const hasNumber = Boolean(pin.number) && !isDone;
  return {
    id: pin.id,
    lat: pin.lat,
    lng: pin.lng,
    icon,
    accessibilityLabel: describePin(pin, t),
    zIndex: isSelected ? 2 : 1,
    onPress: () => onSelect(pin),
    view: (
      <MapPin
        {...(hasNumber ? { label: pin.number } : { icon })}
        tone={pin.tone}
        isSelected={isSelected}
      />
    ),
  };
}

/** The selected pin and a point that is not saved yet stay out of clusters. */
export default function useMarkers({
  pins,
  selectedPin,
  draftPoint,
  onSelect,
}) {
  const { t } = useTranslation();

  return useMemo(() => {
    const isDraftNew = draftPoint && !draftPoint.id;
    const draftPin =
      isDraftNew &&
      toPointPin({ ...draftPoint, id: "draft", label: t("map.point.draft") });
    return {
      markers: pins
        .filter(({ id }) => id !== selectedPin?.id)
        .map((pin) => toMarker(pin, { onSelect, t })),
      fixedMarkers: [selectedPin, draftPin]
        .filter(Boolean)
        .map((pin) => toMarker(pin, { isSelected: true, onSelect, t })),
    };
  }, [draftPoint, onSelect, pins, selectedPin, t]);
}
