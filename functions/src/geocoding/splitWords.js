import { getTerm } from "./spellings.js";

// Letters that Unicode decomposition leaves whole.
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

const WORD_PATTERN = /\b1\/2|\d+(?:st|nd|rd|th)\b|\d+|\p{L}+/gu;

/** Removes case, accents and apostrophes, and gives variable phrases one spelling. */
export function normalizeText(text) {
  return text
    .replaceAll("½", " 1/2")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʻ]/gu, "")
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(
      /\b(?:[a-z]\.){2,}(?:[a-z]\b)?/g,
      (initials) => `${initials.replaceAll(".", "")} `,
    )
    .replace(/\bjohn f\.? kennedy\b/g, "jfk")
    .replace(/\bmartin luther king\b/g, "mlk")
    .replace(/(?<=\p{L}{3})(?:strasse|str)\b/gu, " strasse");
}

export function splitWords(text) {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

export function splitTerms(text) {
  return splitWords(text).map(getTerm);
}
