import { randomUUID } from "node:crypto";

import getLocalBucket from "./bucketClient.mjs";

/**
 * Stores `content` (a Buffer) as an uploaded attachment of the form response or
 * message at `ownerPath`, and returns the descriptor to put into that document.
 */
export default async function seedAttachment(
  firestore,
  { content, durationMs = null, id = randomUUID(), ...fields },
) {
  const { companyId, ownerPath, employeeId, kind, fileName } = fields;
  const bucket = await getLocalBucket();
  const [url] = await bucket
    .file(`companies/${companyId}/attachments/${id}`)
    .getSignedUrl({
      version: "v4",
      action: "write",
      expires: Date.now() + 60_000,
    });
  const response = await fetch(url, {
    method: "PUT",
    headers: { "content-type": fields.contentType },
    body: content,
  });
  if (!response.ok) {
    throw new Error(`PUT of ${fileName} returned status ${response.status}`);
  }

  const sizeBytes = content.length;
  await firestore.doc(`attachments/${id}`).set({
    ownerType: ownerPath.startsWith("formResponses/") ? "form" : "message",
    ownerId: ownerPath.split("/").at(-1),
    uploaderId: employeeId,
    sizeBytes,
    uploadState: "done",
    createdAt: Date.now(),
    ...fields,
  });
  return { id, kind, fileName, sizeBytes, durationMs };
}
