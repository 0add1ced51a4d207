/** Returns `text` in lower case and without accents. */
export function normalizeText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case, accents and word order. */
export default function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
