import createAccountFunctions from "./accounts/index.js";
import createAdminFunctions from "./admin/index.js";
import createAttachmentFunctions from "./attachments/index.js";
import createChatFunctions from "./chat/index.js";
import createGeocodingFunctions from "./geocoding/index.js";
import createPushFunctions from "./push/index.js";
import createTaskFunctions from "./tasks/index.js";

/**
 * Returns every Cloud Function by name. `dependencies` holds `firestore` and
 * `auth` from the Admin SDK, and the entry point's mailer, bucket, push
 * gateway and gazetteer.
 */
export default function createFunctions(dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createAdminFunctions(dependencies),
    ...createAttachmentFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createGeocodingFunctions(dependencies),
    ...createPushFunctions(dependencies),
    ...createTaskFunctions(dependencies),
  };
}
