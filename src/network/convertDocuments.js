import { Timestamp } from "firebase/firestore";

const SERVER_TIME_FIELDS = ["receivedAt", "updatedAt"];

/** Returns the snapshot's data with its `id`, and server timestamps in epoch milliseconds. */
export function toDocument(snapshot) {
  const document = { ...snapshot.data(), id: snapshot.id };
  for (const field of SERVER_TIME_FIELDS) {
    if (document[field] instanceof Timestamp) {
      document[field] = document[field].toMillis();
    }
  }
  return document;
}

export function toFilterValue(field, value) {
  return SERVER_TIME_FIELDS.includes(field)
    ? Timestamp.fromMillis(value)
    : value;
}
