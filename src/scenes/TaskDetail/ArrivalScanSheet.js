import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import NfcSheet from "~/containers/NfcSheet";
import useActions from "~/hooks/useActions";

const RESULT_DURATION_MS = 2000;

/** With `shouldStart`, the right tag starts the work and closes the sheet, and a wrong one offers to. */
export default function ArrivalScanSheet({
  task,
  shouldStart,
  onStart,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { recordScan } = useActions("tasks");
  const canStart = shouldStart && task.status !== "in_progress";
  const hasStarted = shouldStart && !canStart;

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!hasStarted) return undefined;
    const timer = setTimeout(() => closeSheet(), RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);

  async function handleScan(scan) {
    await recordScan(task.id, scan);
    if (canStart && scan.isMatch !== false) {
      await onStart();
    }
  }

  function startAnyway() {
    onClose();
    return onStart();
  }

  return (
    <NfcSheet
      task={task}
      isMismatchFlagged
      matchNote={hasStarted && t("taskDetail.scan.started")}
      nextAction={
        canStart && {
          label: t("taskDetail.next.startAnyway"),
          onPress: startAnyway,
        }
      }
      onScan={handleScan}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
