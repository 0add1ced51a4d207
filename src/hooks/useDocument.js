import useDocuments from "./useDocuments";

/** As useDocuments, for a query with an `id`. `document` is null when there is none. */
export default function useDocument(query, options) {
  const { documents, ...state } = useDocuments(query, options);
  return { ...state, document: documents[0] ?? null };
}
