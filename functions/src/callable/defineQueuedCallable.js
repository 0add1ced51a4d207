import { FieldValue } from "firebase-admin/firestore";

import { ID_SCHEMA } from "../../domain/schemaParts.js";
import defineCallable from "./defineCallable.js";

/**
 * Defines a callable that the app's queue may send more than once.
 * `handleRequest` also receives `transaction`, in which `input.operationId` is
 * recorded, so its writes commit exactly once.
 */
export default function defineQueuedCallable(
  dependencies,
  { schema, handleRequest, ...definition },
) {
  return defineCallable(dependencies, {
    ...definition,
    schema: {
      ...schema,
      properties: { ...schema.properties, operationId: ID_SCHEMA },
      required: [...schema.required, "operationId"],
    },
    handleRequest: (context) => runOnce(context, handleRequest),
  });
}

function runOnce(context, handleRequest) {
  const { firestore, caller, input } = context;
  const operationRef = firestore.doc(
    `operations/${caller.id}_${input.operationId}`,
  );

  return firestore.runTransaction(async (transaction) => {
    const operation = await transaction.get(operationRef);
    if (operation.exists) {
      return { ...operation.get("result"), isRepeat: true };
    }
    const result = { ...(await handleRequest({ ...context, transaction })) };
    transaction.create(operationRef, {
      companyId: caller.companyId,
      result,
      receivedAt: FieldValue.serverTimestamp(),
    });
    return { ...result, isRepeat: false };
  });
}
