import { DISPATCH_ROLES } from "../../domain/roles.js";
import { createObjectSchema, ID_SCHEMA } from "../../domain/schemaParts.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";

export default {
  roles: DISPATCH_ROLES,
  schema: createObjectSchema({ flagId: ID_SCHEMA }),
  async handleRequest(context) {
    const { firestore, transaction, caller, input } = context;
    const path = `flags/${input.flagId}`;
    const flag = await getCompanyDocument(context, path);
    if (flag.reviewedBy === null) {
      transaction.update(firestore.doc(path), {
        reviewedBy: caller.id,
        reviewedAt: Date.now(),
      });
    }
  },
};
