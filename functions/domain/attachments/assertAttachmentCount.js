import DomainError from "../DomainError.js";
import { MAX_ATTACHMENT_COUNT } from "./limits.js";

/** Throws `tooManyAttachments` when one form or message would hold `attachmentCount` files. */
export default function assertAttachmentCount(attachmentCount) {
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw new DomainError(
      "tooManyAttachments",
      `attachmentCount ${attachmentCount} exceeds MAX_ATTACHMENT_COUNT ${MAX_ATTACHMENT_COUNT}`,
      { maxCount: MAX_ATTACHMENT_COUNT },
    );
  }
}
