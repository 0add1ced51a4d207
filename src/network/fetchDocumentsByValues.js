import splitIntoBatches from "~/lib/splitIntoBatches";

// Firestore's limit for the operand of an `in` filter.
const MAX_VALUE_COUNT = 30;
const MAX_CONCURRENT_QUERY_COUNT = 10;

/** Runs `getQuery(someValues)` for any number of `values`, and resolves to all of the documents. */
export default async function fetchDocumentsByValues(
  network,
  values,
  getQuery,
) {
  const queries = splitIntoBatches(values, MAX_VALUE_COUNT).map(getQuery);
  const results = [];
  for (const batch of splitIntoBatches(queries, MAX_CONCURRENT_QUERY_COUNT)) {
    results.push(...(await Promise.all(batch.map(network.fetchDocuments))));
  }
  return results.flat();
}
