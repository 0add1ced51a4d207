import { isScanRequired } from "@crewline/functions/domain/tasks/getStatusBlocker";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import { useFormatters } from "~/lib/format";

/** The assignee's status changes, with their confirmations and feedback. */
export default function useStatusActions(task, { onScanRequired }) {
  const { t } = useTranslation();
  const { formatDistanceKm } = useFormatters();
  const { haptics } = useAdapters();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const tasks = useActions("tasks");
  const { requestAccess } = useActions("permissions");

  function handleStatusSaved(status) {
    haptics.playFeedback(status === "done" ? "success" : "impact");
    AccessibilityInfo.announceForAccessibility(
      t("tasks.queue.status", { status: t(`common.taskStatus.${status}`) }),
    );
    // Asked after the write and not awaited, because no action waits for location.
    requestAccess("location");
  }

  const changeStatus = (status) =>
    runAction(async () => {
      await tasks.changeStatus(task.id, status);
      handleStatusSaved(status);
    });

  const startWork = () =>
    runAction(async () => {
      const { verdict, distanceM } = await tasks.startWork(task.id);
      handleStatusSaved("in_progress");
      if (verdict === "offSite") {
        showToast(
          t("taskDetail.arrival.startedOffSite", {
            distance: formatDistanceKm(distanceM),
          }),
        );
      }
    });

  async function startOnSite() {
    if (!isScanRequired(task)) {
      await startWork();
      return;
    }
    const shouldScan = await confirm({
      title: t("taskDetail.scan.needed.title"),
      message: t("errors.scanRequired"),
      confirmLabel: t("taskDetail.scan.confirm"),
    });
    if (shouldScan) onScanRequired();
  }

  async function finishTask() {
    const isConfirmed = await confirm({
      title: t("taskDetail.finish.title", { title: task.title }),
      message: t("taskDetail.finish.message"),
      confirmLabel: t("taskDetail.next.finish"),
    });
    if (isConfirmed) await changeStatus("done");
  }

  return { changeStatus, startWork, startOnSite, finishTask };
}
