import { useTranslation } from "react-i18next";

import useAdapters from "./useAdapters";
import useRunAction from "./useRunAction";

/** Returns `openDirections({ lat, lng, address })`, which hands over to a navigation app. `address` is used when `lat` is null. */
export default function useDirections() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const runAction = useRunAction();

  return ({ lat, lng, address }) =>
    runAction(() =>
      links.openDirections({
        lat,
        lng,
        address,
        dialogTitle: t("taskDetail.navigate"),
        dialogMessage: t("taskDetail.chooseNavigationApp"),
        cancelText: t("common.cancel"),
      }),
    );
}
