import useActions from "./useActions";
import useAdapters from "./useAdapters";
import useRunAction from "./useRunAction";

/** Returns `shareAttachment(attachment)`, which downloads the file and opens the system's share sheet. */
export default function useShareAttachment() {
  const { sharing } = useAdapters();
  const { loadFile } = useActions("attachments");
  const runAction = useRunAction();

  return (attachment) =>
    runAction(async () =>
      sharing.shareFile(await loadFile(attachment), {
        dialogTitle: attachment.fileName,
      }),
    );
}
