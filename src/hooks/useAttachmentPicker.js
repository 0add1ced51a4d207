import useActions from "./useActions";
import useMediaDenialPrompt from "./useMediaDenialPrompt";
import useRunAction from "./useRunAction";

/**
 * Returns `pickAttachment(source, target)`, which resolves to the picked file,
 * or to null after a cancellation or a refusal that it has explained.
 */
export default function useAttachmentPicker() {
  const { pickFile } = useActions("attachments");
  const explainDenial = useMediaDenialPrompt();
  const runAction = useRunAction();

  return async function pickAttachment(source, target) {
    let result;
    await runAction(async () => {
      result = await pickFile(source, target);
    });
    if (result?.status === "denied") await explainDenial("camera");
    return result?.file ?? null;
  };
}
