import { toStatusFields } from "../../domain/company/statuses.js";
import parsePhone from "../accounts/parsePhone.js";

export default async function updateCompany(context) {
  const { firestore, transaction, company, input } = context;
  const { name, dispatchPhone, statuses } = input.changes;

  transaction.update(firestore.doc(`companies/${company.id}`), {
    ...(name !== undefined && { name: name.trim() }),
    ...(dispatchPhone !== undefined && {
      dispatchPhone: await parsePhone(context, dispatchPhone),
    }),
    ...(statuses && toStatusFields(statuses, company.statusKinds)),
  });
}
