import {
  collection,
  collectionGroup,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";

import { toFilterValue } from "./convertDocuments";

/** Continues after the document `startAfter`. Its id breaks ties, as it does implicitly in the first page. */
function buildCursor({ orderBy: order, startAfter: document }) {
  return [
    orderBy(documentId(), order.at(-1)[1]),
    startAfter(
      ...order.map(([field]) => toFilterValue(field, document[field])),
      document.id,
    ),
  ];
}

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
    ...(description.startAfter ? buildCursor(description) : []),
    ...(description.limit ? [limit(description.limit)] : []),
  );
}
