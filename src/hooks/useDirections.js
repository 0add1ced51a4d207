import { useTranslation } from "react-i18next";

import useAdapters from "./useAdapters";
import useRunAction from "./useRunAction";

/** Returns `openDirections({ lat, lng })`, which hands over to a navigation app. */
export default function useDirections() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const runAction = useRunAction();

  return ({ lat, lng }) =>
    runAction(() =>
      links.openDirections({
        lat,
        lng,
        dialogTitle: t("taskDetail.navigate"),
        dialogMessage: t("taskDetail.chooseNavigationApp"),
        cancelText: t("common.cancel"),
      }),
    );
}
