import { createObjectSchema, ID_SCHEMA } from "../schemaParts.js";

export const MAX_REVIEW_COUNT = 200;

/** The review of the attention item `itemId`, whose source is a late task or a user without a position. */
export const REVIEW_SCHEMA = createObjectSchema({
  collection: { type: "string", enum: ["tasks", "users"] },
  id: ID_SCHEMA,
  itemId: { type: "string", minLength: 1, maxLength: 300 },
});
