import { isDeepStrictEqual } from "node:util";

import { FieldValue } from "firebase-admin/firestore";

import { getFormResponseId } from "../../domain/forms/answers.js";

/**
 * Returns `{ ref, data }` for the late form response of the request, or null
 * if there is none or the stored response supersedes it.
 */
export default async function planLateResponse({
  firestore,
  transaction,
  caller,
  input,
}) {
  const { taskId, formResponse, operationId } = input;
  if (!formResponse) {
    return null;
  }
  const ref = firestore.doc(
    `formResponses/${getFormResponseId(taskId, caller.id)}`,
  );
  const storedResponse = (await transaction.get(ref)).data();
  if (storedResponse && isSuperseded(formResponse, storedResponse)) {
    return null;
  }
  const {
    templateId,
    templateName,
    fields,
    values,
    submitted,
    submittedAt = null,
    revision,
  } = formResponse;
  return {
    // A submitted response never changes, so a second phone's submission is stored beside it.
    ref: storedResponse?.submitted
      ? ref.parent.doc(`${ref.id}_${operationId}`)
      : ref,
    data: {
      companyId: caller.companyId,
      taskId,
      userId: caller.id,
      templateId,
      templateName,
      fields,
      values,
      submitted,
      submittedAt,
      revision: Math.max(revision, storedResponse?.revision ?? 0),
      receivedAt: FieldValue.serverTimestamp(),
    },
  };
}

function isSuperseded(response, storedResponse) {
  if (response.submitted) {
    return (
      storedResponse.submitted &&
      isDeepStrictEqual(response.values, storedResponse.values)
    );
  }
  return (
    storedResponse.submitted || storedResponse.revision >= response.revision
  );
}
