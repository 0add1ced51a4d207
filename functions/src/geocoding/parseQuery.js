import { getTerm } from "./spellings.js";
import { normalizeText, splitTerms, splitWords } from "./splitWords.js";

const MAX_WORD_COUNT = 24;
const MAX_WORD_LENGTH = 40;
const MIN_COMPOUND_PART_LENGTH = 3;

const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|unit|suite|ste|flat|room|rm|bldg|building)(?![a-z])[.\s#]*|(?<=\S\s*)#\s*)(\d{1,4}-?[a-z]?|[a-z]-?\d{0,4})\b/g;
const FLOOR_PATTERN =
  /\b(?:(?:\d+(?:st|nd|rd|th)|ground|first|second|third) (?:floor|fl)|(?:floor|fl)\.? ?\d{1,3})\b/g;
const ZIP_EXTENSION_PATTERN = /(?<=\b\d{5})-\d{4}\b/g;

/**
 * Returns the readings of `query`, each `{ tokens, unitTerms }`: as typed, and
 * with a compound joined ("Lake View") or split ("Freshpond") where the
 * vocabulary has that spelling.
 */
export default function parseQuery(query, vocabulary) {
  const text = normalizeText(query);
  const [unit] = text.matchAll(UNIT_PATTERN);
  const unitTerms = splitTerms(unit?.[1] ?? "");
  const words = splitWords(
    text
      .replace(UNIT_PATTERN, " ")
      .replace(FLOOR_PATTERN, " ")
      .replace(ZIP_EXTENSION_PATTERN, ""),
  )
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));

  const tokensByWord = new Map();
  function getToken(word, index, { length }) {
    const isLastWord = index === length - 1;
    const key = `${word} ${isLastWord}`;
    if (!tokensByWord.has(key)) {
      tokensByWord.set(key, {
        term: getTerm(word),
        costsByTerm: vocabulary.findTerms(word, { isLastWord }),
      });
    }
    return { ...tokensByWord.get(key), index };
  }

  return [
    words,
    ...joinCompounds(words, vocabulary),
    ...splitCompounds(words, vocabulary),
  ].map((reading) => ({ tokens: reading.map(getToken), unitTerms }));
}

function joinCompounds(words, { hasWord }) {
  return words.slice(1).flatMap((word, index) => {
    const compound = words[index] + word;
    return /^\D{4,}$/.test(compound) && hasWord(compound)
      ? [words.toSpliced(index, 2, compound)]
      : [];
  });
}

function splitCompounds(words, { hasWord }) {
  return words.flatMap((word, index) => {
    const readings = [];
    for (
      let length = MIN_COMPOUND_PART_LENGTH;
      length <= word.length - MIN_COMPOUND_PART_LENGTH;
      length += 1
    ) {
      const parts = [word.slice(0, length), word.slice(length)];
      if (!hasWord(word) && parts.every(hasWord)) {
        readings.push(words.toSpliced(index, 1, ...parts));
      }
    }
    return readings;
  });
}
