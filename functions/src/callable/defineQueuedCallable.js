import { FieldValue } from "firebase-admin/firestore";

import { ID_SCHEMA } from "../../domain/schemaParts.js";
import { DAY_MS } from "../../domain/time.js";
import defineCallable from "./defineCallable.js";

// A phone that lost the acknowledgement can stay offline for months before it repeats the call.
const OPERATION_RETENTION_MS = 365 * DAY_MS;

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
      deleteAt: new Date(Date.now() + OPERATION_RETENTION_MS),
    });
    return { ...result, isRepeat: false };
  });
}
