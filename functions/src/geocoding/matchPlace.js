import COSTS from "./matchCosts.js";
import matchHouse, { findNumberTokens } from "./matchHouse.js";
import matchName, { getCost } from "./matchName.js";
import { isDistinctive } from "./spellings.js";

/** Returns each way in which `reading` names `place`, as `{ place, cost, houses, number }`. */
export default function matchPlace(place, reading, defaultCountryTerms) {
  return matchName(place.nameTerms, reading.tokens)
    .map((name) => matchOtherTokens(place, name, reading, defaultCountryTerms))
    .filter(Boolean);
}

function matchOtherTokens(place, name, reading, defaultCountryTerms) {
  const otherTokens = reading.tokens.filter(
    (token) => !name.nameTokens.includes(token),
  );
  const numberTokens = place.street ? findNumberTokens(place, otherTokens) : [];
  const locality = matchLocality(
    place,
    otherTokens.filter((token) => !numberTokens.includes(token)),
    place.countryCode ? [] : defaultCountryTerms,
  );
  const nameAndLocalityCost = place.street
    ? getStreetCost(name, locality)
    : getTownCost(name, locality);
  if (nameAndLocalityCost === Infinity) {
    return null;
  }

  const numberTerms = numberTokens.map(({ term }) => term);
  const { houses, cost } =
    numberTerms.length > 0
      ? matchHouse(place, numberTerms, reading)
      : { houses: [], cost: 0 };
  return {
    place,
    cost: nameAndLocalityCost + cost,
    houses,
    number: Number(numberTerms[0]),
  };
}

function matchLocality(place, tokens, countryTerms) {
  const { cityTerms, regionTerms, postcodeTerms } = place;
  const locality = { cost: 0, namesTown: false, unmatchedTokens: [] };

  for (const token of tokens) {
    const townCost = getLowestCost(token, cityTerms, postcodeTerms);
    const cost = Math.min(
      townCost,
      getLowestCost(token, regionTerms, countryTerms),
    );
    if (cost === Infinity) {
      locality.unmatchedTokens.push(token);
    } else {
      locality.cost += cost;
      locality.namesTown ||= townCost < Infinity && isDistinctive(token.term);
    }
  }
  return locality;
}

function getLowestCost(token, ...termLists) {
  let lowestCost = Infinity;
  for (const terms of termLists) {
    for (const term of terms) {
      lowestCost = Math.min(lowestCost, getCost(token, term));
    }
  }
  return lowestCost;
}

// An unmatched word is a business name or another town. It is tolerated only
// beside the street's whole name, or "1 Nowhere St, Cambridge" would find Cambridge St.
function getStreetCost(name, { cost, namesTown, unmatchedTokens }) {
  const wordCount = unmatchedTokens.filter(({ term }) =>
    isDistinctive(term),
  ).length;
  const genericCount = unmatchedTokens.length - wordCount;
  const baseCost = name.cost + cost + genericCount * COSTS.unmatchedGenericWord;
  if (wordCount === 0) {
    return baseCost;
  }
  if (!name.isPhrase || name.cost > COSTS.typo) {
    return Infinity;
  }
  return (
    baseCost +
    COSTS.unmatchedWord +
    wordCount +
    (namesTown ? 0 : COSTS.unconfirmedTown)
  );
}

// A town stands in for an unknown street address that precedes its exact name.
function getTownCost(name, { cost, unmatchedTokens }) {
  if (unmatchedTokens.length === 0) {
    return name.cost + cost;
  }
  if (!name.isPhrase || name.cost > 0) {
    return Infinity;
  }
  const townIndex = name.nameTokens[0].index;
  const followingTokens = unmatchedTokens.filter(
    ({ index }) => index > townIndex,
  );
  const precedingTokens = unmatchedTokens.filter(
    ({ index }) => index < townIndex,
  );
  const isPostcode = ({ term }) => /^\d/.test(term) || term.length <= 2;
  const followsStreet = precedingTokens.some(
    ({ term }) => !isDistinctive(term),
  );
  if (
    !followingTokens.every(isPostcode) ||
    (precedingTokens.length > 0 && !followsStreet)
  ) {
    return Infinity;
  }
  return COSTS.townFallback + cost + unmatchedTokens.length;
}
