import {
  and,
  collection,
  collectionGroup,
  documentId,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";

import { toFilterValue } from "./convertDocuments";

function buildFilter([field, operator, value]) {
  return where(field, operator, toFilterValue(field, value));
}

function buildFilters(description) {
  const filters = description.where.map(buildFilter);
  return description.whereAny
    ? [and(...filters, or(...description.whereAny.map(buildFilter)))]
    : filters;
}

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
    ...buildFilters(description),
    ...(description.orderBy ?? []).map(([field, direction]) =>
      orderBy(field, direction),
    ),
    ...(description.startAfter ? buildCursor(description) : []),
    ...(description.limit ? [limit(description.limit)] : []),
  );
}
