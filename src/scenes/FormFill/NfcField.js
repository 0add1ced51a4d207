import { useState } from "react";
import { Keyboard } from "react-native";

import FormField from "~/containers/FormField";
import NfcSheet from "~/containers/NfcSheet";
import useActions from "~/hooks/useActions";

/** On a task with a tag, the scan is also the task's own: it joins the history, and a mismatch is flagged. */
export default function NfcField({ task, ...fieldProps }) {
  const { recordScan } = useActions("tasks");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function saveScan({ uid, tagLabel, isMatch }) {
    if (task?.nfcTagId) await recordScan(task.id, { uid, isMatch });
    fieldProps.onChange({ uid, tagLabel, isMatch });
  }

  return (
    <>
      <FormField {...fieldProps} onScan={openSheet} />
      <NfcSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        task={task}
        isMismatchFlagged
        onScan={saveScan}
      />
    </>
  );
}
