import { DISPATCH_ROLES } from "../../domain/roles.js";
import { createObjectSchema } from "../../domain/schemaParts.js";
import { MAX_REVIEW_COUNT, REVIEW_SCHEMA } from "../../domain/tasks/reviews.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";

const getPath = ({ collection, id }) => `${collection}/${id}`;

/** Lateness and a missing position have no flag, so their review is stored on the task or the user. */
export default {
  roles: DISPATCH_ROLES,
  schema: createObjectSchema({
    reviews: {
      type: "array",
      items: REVIEW_SCHEMA,
      minItems: 1,
      maxItems: MAX_REVIEW_COUNT,
    },
  }),
  async handleRequest(context) {
    const { firestore, transaction, input } = context;
    await Promise.all(
      input.reviews.map((review) =>
        getCompanyDocument(context, getPath(review)),
      ),
    );
    for (const review of input.reviews) {
      transaction.update(firestore.doc(getPath(review)), {
        reviewedItemId: review.itemId,
      });
    }
  },
};
