import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import { MAX_POINT_COUNT } from "~/lib/map/markedPointSchema";

/** `point` is what the editor shows: a stored point, a new one without `id`, or null. */
export default function usePointEditing({ pointCount }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const { deletePoint } = useActions("markedPoints");
  const [point, setPoint] = useState(null);

  function startMarking({ lat, lng, label = "" }) {
    if (pointCount >= MAX_POINT_COUNT) {
      showToast(t("map.point.limit", { max: MAX_POINT_COUNT }));
      return;
    }
    haptics.playFeedback("impact");
    setPoint({ lat, lng, label, note: "" });
  }

  async function requestDeletion(storedPoint) {
    const isConfirmed = await confirm({
      title: t("map.point.deleteTitle", { label: storedPoint.label }),
      message: t("map.point.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deletePoint(storedPoint)))) {
      haptics.playFeedback("success");
      showToast(t("map.point.deleted"));
    }
  }

  return {
    point,
    startMarking,
    requestDeletion,
    startEditing: setPoint,
    closeEditor: () => setPoint(null),
  };
}
