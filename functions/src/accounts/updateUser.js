import getCompanyDocument from "../callable/getCompanyDocument.js";
import parsePhone from "./parsePhone.js";

export default async function updateUser(context) {
  const { firestore, transaction, input } = context;
  const { name, phone } = input.changes;
  const path = `users/${input.userId}`;
  await getCompanyDocument(context, path);

  transaction.update(firestore.doc(path), {
    ...(name !== undefined && { name: name.trim() }),
    ...(phone !== undefined && { phone: await parsePhone(context, phone) }),
  });
}
