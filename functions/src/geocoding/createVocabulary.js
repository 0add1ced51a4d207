import SearchableMap from "minisearch/SearchableMap";

import COSTS from "./matchCosts.js";
import { getTerm, KNOWN_SPELLINGS } from "./spellings.js";

const MIN_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

/** Indexes `terms`, and their other spellings, for exact, prefix and fuzzy lookup. */
export default function createVocabulary(terms) {
  const termsBySpelling = SearchableMap.from(
    [...terms, ...KNOWN_SPELLINGS].map((spelling) => [
      spelling,
      getTerm(spelling),
    ]),
  );

  /** Returns the cost of each term that `word` may stand for. */
  function findTerms(word, { isLastWord }) {
    const costsByTerm = new Map([[getTerm(word), 0]]);
    const addTerm = (term, cost) =>
      costsByTerm.set(term, Math.min(cost, costsByTerm.get(term) ?? cost));

    if (/^\d/.test(word)) {
      return costsByTerm;
    }
    if (isLastWord || word.length >= MIN_PREFIX_LENGTH) {
      for (const term of termsBySpelling.atPrefix(word).values()) {
        addTerm(term, isLastWord ? COSTS.prefixOfLastWord : COSTS.prefix);
      }
    }
    // A standard abbreviation is not a typo: "ave" must not match "ames".
    if (
      word.length >= MIN_LENGTH_FOR_ONE_TYPO &&
      !KNOWN_SPELLINGS.includes(word)
    ) {
      const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
      for (const [term, distance] of termsBySpelling
        .fuzzyGet(word, maxDistance)
        .values()) {
        addTerm(term, COSTS.typo + (distance > 1 ? COSTS.secondTypo : 0));
      }
      for (const spelling of listTranspositions(word).filter(hasWord)) {
        addTerm(getTerm(spelling), COSTS.typo);
      }
    }
    return costsByTerm;
  }

  function hasWord(word) {
    return termsBySpelling.has(word);
  }

  return { findTerms, hasWord };
}

// Levenshtein distance counts two swapped letters as two edits.
function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}
