import { createHash } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { ROLES } from "../../domain/roles.js";
import { createObjectSchema } from "../../domain/schemaParts.js";

const schema = createObjectSchema({
  token: { type: "string", minLength: 1, maxLength: 4096 },
});

/** Keyed by token, so the next user of a phone replaces the registration of the previous one. */
function getTokenRef(firestore, token) {
  const id = createHash("sha256").update(token).digest("hex");
  return firestore.doc(`pushTokens/${id}`);
}

export const registerPushToken = {
  roles: ROLES,
  schema,
  async handleRequest({ firestore, pushGateway, caller, input: { token } }) {
    const tokenRef = getTokenRef(firestore, token);
    const { isDeliverable } = await pushGateway.register(token);
    if (isDeliverable) {
      await tokenRef.set({
        companyId: caller.companyId,
        userId: caller.id,
        token,
        receivedAt: FieldValue.serverTimestamp(),
      });
    } else {
      await tokenRef.delete();
    }
    return { isDeliverable };
  },
};

export const unregisterPushToken = {
  roles: ROLES,
  schema,
  async handleRequest({ firestore, caller, input: { token } }) {
    const tokenRef = getTokenRef(firestore, token);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(tokenRef)).get("userId") === caller.id) {
        transaction.delete(tokenRef);
      }
    });
    return {};
  },
};
