import { FieldValue } from "firebase-admin/firestore";

import getCompanyDocument from "../callable/getCompanyDocument.js";
import parsePhone from "./parsePhone.js";

export default async function updateUser(context) {
  const { firestore, transaction, input } = context;
  const { name, phone } = input.changes;
  const path = `users/${input.userId}`;
  const user = await getCompanyDocument(context, path);

  transaction.update(firestore.doc(path), {
    ...(name !== undefined && {
      name: name.trim(),
      // The rules accept these on messages and history entries that were queued before the change.
      previousNames: FieldValue.arrayUnion(user.name),
    }),
    ...(phone !== undefined && { phone: await parsePhone(context, phone) }),
  });
}
