import COSTS from "./matchCosts.js";
import { isDirection, isNumber } from "./spellings.js";
import { splitTerms } from "./splitWords.js";

// What may follow a house number: "17 A", "6 1/2", "9-3", "12 bis".
const SUFFIX_PATTERN = /^(?:\p{L}|1\/2|[1-9]\d{0,3}|bis)$/u;

/** Returns the tokens that spell a house number: the first number that is no postcode, and its suffixes. */
export function findNumberTokens(place, tokens) {
  const isPostcode = (term) =>
    term.length >= 4 &&
    (place.postcodeTerms.includes(term) || term.startsWith("0"));
  const start = tokens.findIndex(
    ({ term }) => isNumber(term) && !isPostcode(term),
  );
  if (start === -1) {
    return [];
  }
  const numberTokens = [tokens[start]];
  for (const token of tokens.slice(start + 1)) {
    const isAdjacent = token.index === numberTokens.at(-1).index + 1;
    if (
      !isAdjacent ||
      !SUFFIX_PATTERN.test(token.term) ||
      isPostcode(token.term)
    ) {
      break;
    }
    numberTokens.push(token);
  }
  return numberTokens;
}

/**
 * Returns `{ houses, cost }` for the houses of `place` that `numberTerms` name.
 * Failing that, other entrances of the same number or the end of a range count
 * as similar.
 */
export default function matchHouse(place, numberTerms, { tokens, unitTerms }) {
  const [number, rangeEnd] = numberTerms;
  const sameNumber = place.houses.filter(
    (house) => house.numberTerms[0] === number,
  );
  const findHouses = (terms, houses = sameNumber) =>
    houses.filter((house) => house.numberTerms.join() === terms.join());
  const isRange = numberTerms.length === 2 && Number(rangeEnd) > Number(number);
  // In "12 S Elm St", "S" belongs to another street's name unless house 12-S exists.
  const directionCost = numberTerms.some(isDirection)
    ? COSTS.unmatchedGenericWord
    : 0;
  const similarCost = COSTS.similarHouse + directionCost;

  const [houses, cost] = [
    [findHouses([...numberTerms, ...unitTerms]), 0],
    [findHouses(numberTerms), 0],
    [findHouses([number]), isRange ? 0 : similarCost],
    [sameNumber, similarCost],
    [isRange ? findHouses([rangeEnd], place.houses) : [], similarCost],
  ].find(([candidates]) => candidates.length > 0) ?? [
    [],
    COSTS.missingHouse + directionCost,
  ];

  return { houses: preferPostcode(removeDuplicates(houses), tokens), cost };
}

// OpenAddresses has one row per unit of a building.
function removeDuplicates(houses) {
  const getKey = (house) => `${house.numberTerms} ${house.postcode}`;
  const keys = new Set();
  return houses.filter(
    (house) => !keys.has(getKey(house)) && keys.add(getKey(house)),
  );
}

function preferPostcode(houses, tokens) {
  const namedHouses = houses.filter(
    ({ postcode }) =>
      postcode &&
      splitTerms(postcode).every((term) =>
        tokens.some((token) => token.term === term),
      ),
  );
  return namedHouses.length > 0 ? namedHouses : houses;
}

/** The house nearest by number stands for an unknown one; without a number, the street's middle house does. */
export function findStreetPosition(place, number) {
  const getNumber = (house) => Number(house.numberTerms[0]) || 0;
  const getOrder = number
    ? (house) => Math.abs(getNumber(house) - number)
    : getNumber;
  const houses = place.houses.toSorted((a, b) => getOrder(a) - getOrder(b));
  return houses[number ? 0 : Math.floor(houses.length / 2)] ?? place;
}
