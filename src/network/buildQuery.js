import {
  collection,
  collectionGroup,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import { toFilterValue } from "./convertDocuments";

/** Builds the SDK's query from a description in `./queries`. */
export default function buildQuery(firestore, description) {
  const source = description.isGroup
    ? collectionGroup(firestore, description.collection)
    : collection(firestore, description.collection);

  return query(
    source,
    ...description.where.map(([field, operator, value]) =>
      where(field, operator, toFilterValue(field, value)),
    ),
    ...(description.orderBy ?? []).map(([field, direction]) =>
      orderBy(field, direction),
    ),
    ...(description.limit ? [limit(description.limit)] : []),
  );
}
