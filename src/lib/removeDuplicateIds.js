export default function removeDuplicateIds(documents) {
  return [
    ...new Map(documents.map((document) => [document.id, document])).values(),
  ];
}
