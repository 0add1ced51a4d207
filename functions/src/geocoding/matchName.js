import COSTS from "./matchCosts.js";
import { isDistinctive, isStreetType } from "./spellings.js";

/**
 * Returns the ways to assign query tokens to the terms of a place's name, each
 * `{ cost, nameTokens, isPhrase }`. `isPhrase` means that the whole name stands
 * in the query in its order.
 */
export default function matchName(nameTerms, tokens) {
  return [
    matchPhrase(nameTerms, tokens),
    matchInAnyOrder(nameTerms, tokens),
  ].filter(Boolean);
}

function matchPhrase(nameTerms, tokens) {
  let best = null;
  for (let start = 0; start + nameTerms.length <= tokens.length; start += 1) {
    const nameTokens = tokens.slice(start, start + nameTerms.length);
    const cost = nameTerms.reduce(
      (sum, term, index) => sum + getCost(nameTokens[index], term),
      0,
    );
    if (cost < (best?.cost ?? Infinity)) {
      best = { cost, nameTokens, isPhrase: true };
    }
  }
  return best;
}

function matchInAnyOrder(nameTerms, tokens) {
  const nameTokens = [];
  let cost = 0;
  let hasDistinctiveTerm = false;

  for (const term of nameTerms) {
    const token = findCheapestToken(term, tokens, nameTokens);
    if (token) {
      nameTokens.push(token);
      cost += getCost(token, term);
      hasDistinctiveTerm ||= isDistinctive(term);
    } else {
      const isSuffix = isStreetType(term) && term === nameTerms.at(-1);
      cost += isSuffix ? COSTS.missingStreetType : COSTS.missingNameWord;
    }
  }
  // "Park" identifies Park Ave, although it is a street type elsewhere.
  const hasOnlyGenericTerms = !nameTerms.some(isDistinctive);
  const isIdentified = hasOnlyGenericTerms
    ? nameTokens[0]?.costsByTerm.has(nameTerms[0])
    : hasDistinctiveTerm;
  return isIdentified ? { cost, nameTokens, isPhrase: false } : null;
}

function findCheapestToken(term, tokens, usedTokens) {
  let best = null;
  for (const token of tokens) {
    if (
      getCost(token, term) < (best ? getCost(best, term) : Infinity) &&
      !usedTokens.includes(token)
    ) {
      best = token;
    }
  }
  return best;
}

export function getCost(token, term) {
  return token.costsByTerm.get(term) ?? Infinity;
}
