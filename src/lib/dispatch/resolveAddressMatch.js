const listNumbers = (text) => text.match(/\d+/g) ?? [];
const countWords = (text) => text.match(/[^\s,]+/g)?.length ?? 0;

/**
 * Returns the `address` to keep when the match `label` is chosen for `typedText`.
 * A match can be a street or a town, so the typed text stays wherever it says
 * more. `isApproximate` is true for a match without a house number.
 */
export default function resolveAddressMatch(typedText, label) {
  const [placeName] = label.split(",");
  const isApproximate = listNumbers(placeName).length === 0;
  const hasUnmatchedNumber = listNumbers(typedText).some(
    (typedNumber) =>
      !listNumbers(label).some((number) => number.startsWith(typedNumber)),
  );
  const hasUnmatchedWords =
    isApproximate && countWords(typedText) > countWords(placeName);
  return {
    address: hasUnmatchedNumber || hasUnmatchedWords ? typedText.trim() : label,
    isApproximate,
  };
}
