/** Returns a `customMapStyle` in the palette's colours, without the business pins that compete with task pins. */
export default function createGoogleMapStyle({ colors, map }) {
  const createFill = (featureType, color) => ({
    featureType,
    elementType: "geometry",
    stylers: [{ color }],
  });

  return [
    createFill("all", map.land),
    createFill("road", map.road),
    createFill("poi.park", map.park),
    createFill("water", map.water),
    {
      featureType: "landscape.man_made",
      elementType: "geometry.stroke",
      stylers: [{ color: colors.outline }],
    },
    {
      elementType: "labels.text.fill",
      stylers: [{ color: colors.textSecondary }],
    },
    { elementType: "labels.text.stroke", stylers: [{ color: map.land }] },
    {
      featureType: "poi",
      elementType: "labels.icon",
      stylers: [{ visibility: "off" }],
    },
  ];
}
