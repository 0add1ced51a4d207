import { useTranslation } from "react-i18next";

import NfcSheet from "~/containers/NfcSheet";
import useActions from "~/hooks/useActions";

/** With `shouldStart`, the right tag starts the work at once, and a wrong one offers to. */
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
      matchNote={shouldStart && !canStart && t("taskDetail.scan.started")}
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
