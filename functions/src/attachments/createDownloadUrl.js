import DomainError from "../../domain/DomainError.js";
import { canDispatch } from "../../domain/roles.js";
import getAttachment from "./getAttachment.js";
import getBucketFile from "./getBucketFile.js";

const DOWNLOAD_URL_LIFETIME_MS = 15 * 60_000;

/** Signs a read URL for a dispatcher, or for the employee whose form or thread holds the file. */
export default async function createDownloadUrl(context) {
  const { caller, input } = context;
  const { uploadState } = await getAttachment(
    context,
    ({ employeeId }) => employeeId === caller.id || canDispatch(caller),
  );
  if (uploadState !== "done") {
    throw new DomainError(
      "stillUploading",
      `attachment ${input.attachmentId} has uploadState ${uploadState}`,
    );
  }

  const file = await getBucketFile(context, input.attachmentId);
  const [url] = await file.getSignedUrl({
    version: "v4",
    action: "read",
    expires: Date.now() + DOWNLOAD_URL_LIFETIME_MS,
  });
  return { url };
}
