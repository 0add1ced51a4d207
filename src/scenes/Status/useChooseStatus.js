import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useCompany from "~/hooks/useCompany";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";

/** Returns `chooseStatus(status)`. It saves first and asks its questions afterwards, then calls `onChosen`. */
export default function useChooseStatus({ onChosen }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { statusKinds } = useCompany();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const { setStatus } = useActions("workStatus");
  const { requestAccess } = useActions("permissions");
  const { stopRecording } = useActions("tracks");
  const isRecording = useUserStore("tracks", ({ recording }) =>
    Boolean(recording),
  );

  async function offerToStopRecording() {
    const shouldStop = await confirm({
      title: t("status.stopRecording.title"),
      message: t("status.stopRecording.message"),
      confirmLabel: t("status.stopRecording.confirm"),
      cancelLabel: t("status.stopRecording.cancel"),
    });
    if (shouldStop) {
      await stopRecording();
    }
  }

  return (status) =>
    runAction(async () => {
      const entry = await setStatus(status);
      if (entry) {
        haptics.playFeedback("success");
        const hasFix = entry.lat !== null;
        showToast(
          t(hasFix ? "status.saved" : "status.savedWithoutLocation", {
            status,
          }),
        );
      }
      if (statusKinds[status] !== "offDuty") {
        await requestAccess("location");
      } else if (isRecording) {
        await offerToStopRecording();
      }
      onChosen();
    });
}
