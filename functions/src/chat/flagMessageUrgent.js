import { DISPATCH_ROLES } from "../../domain/roles.js";
import { createObjectSchema, ID_SCHEMA } from "../../domain/schemaParts.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";

const MAX_FLAGGED_ID_COUNT = 20;

export default {
  roles: DISPATCH_ROLES,
  schema: createObjectSchema({ threadId: ID_SCHEMA, messageId: ID_SCHEMA }),
  async handleRequest(context) {
    const { firestore, transaction, caller, input } = context;
    const threadRef = firestore.doc(`threads/${input.threadId}`);
    const messageRef = threadRef.collection("messages").doc(input.messageId);
    const message = await getCompanyDocument(context, messageRef.path);
    if (message.urgent) {
      return;
    }
    const thread = await transaction.get(threadRef);
    transaction.update(messageRef, { urgent: true, flaggedBy: caller.id });
    // An open thread listens only to its newest messages, and learns of an older one's flag from this list.
    if (thread.exists) {
      transaction.update(threadRef, {
        flaggedMessageIds: [
          ...thread.get("flaggedMessageIds"),
          message.id,
        ].slice(-MAX_FLAGGED_ID_COUNT),
      });
    }
  },
};
