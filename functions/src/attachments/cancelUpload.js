import resolveOwner from "./resolveOwner.js";
import { assertSameUpload, buildAttachment } from "./uploadRecords.js";

/** Sets `uploadState` to `cancelled`, so that readers stop waiting. A file that has arrived stays `done`. */
export default async function cancelUpload(context) {
  const { firestore, input } = context;
  const attachmentRef = firestore.doc(`attachments/${input.attachmentId}`);

  await firestore.runTransaction(async (transaction) => {
    const owner = await resolveOwner({ ...context, transaction }, input.owner);
    const existing = (await transaction.get(attachmentRef)).data();
    if (existing) assertSameUpload(context, owner, existing);
    if (existing?.uploadState !== "done") {
      transaction.set(attachmentRef, {
        ...(existing ?? buildAttachment(context, owner)),
        uploadState: "cancelled",
      });
    }
  });
  return {};
}
