import { useTranslation } from "react-i18next";

import PinPicker from "~/containers/PinPicker";
import useActions from "~/hooks/useActions";
import { getSuggestedPin } from "~/lib/import/buildImportPreview";

const TOWN_LEVEL_DELTAS = { latDelta: 0.05, lngDelta: 0.05 };

/** Sets the pin of every row that has the address of `item`. An address without a match opens at `fallbackCenter`. */
export default function RowPinPicker({
  item: { row, location },
  fallbackCenter,
  onClose,
}) {
  const { t } = useTranslation();
  const { choosePin } = useActions("import");
  const center = location.match ?? fallbackCenter;

  return (
    <PinPicker
      address={row.address}
      initialPin={getSuggestedPin(location)}
      initialRegion={
        center && { lat: center.lat, lng: center.lng, ...TOWN_LEVEL_DELTAS }
      }
      skipLabel={t("import.skipPin")}
      onConfirm={(pin) => choosePin(row.address, pin)}
      onClose={onClose}
    />
  );
}
