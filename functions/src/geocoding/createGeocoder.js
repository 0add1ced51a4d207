import createVocabulary from "./createVocabulary.js";
import COSTS from "./matchCosts.js";
import { findStreetPosition } from "./matchHouse.js";
import matchPlace from "./matchPlace.js";
import parseQuery from "./parseQuery.js";
import readPlaces from "./readPlaces.js";
import { getCountryName, listRegionNames } from "./regionNames.js";
import { isDistinctive } from "./spellings.js";
import { splitTerms } from "./splitWords.js";

const MAX_RESULT_COUNT = 8;
const MAX_COST_ABOVE_BEST = 30;

/**
 * Indexes a gazetteer in OpenAddresses columns. Both searches take an optional
 * `{ countryCode }`, whose places rank first among equal matches.
 */
export function createGeocoder(csvText) {
  const places = readPlaces(csvText);
  const placeIndexesByTerm = indexPlaces(places);
  const vocabulary = createVocabulary(
    new Set(
      places.flatMap((place) => [
        ...place.nameTerms,
        ...place.cityTerms,
        ...place.regionTerms,
      ]),
    ),
  );

  function findCandidateIndexes({ tokens }) {
    const terms = tokens.flatMap((token) => [...token.costsByTerm.keys()]);
    return new Set(terms.flatMap((term) => placeIndexesByTerm.get(term) ?? []));
  }

  function rankMatches(query, countryCode = "") {
    const countryTerms = splitTerms(listRegionNames("", countryCode));
    const matchesByIndex = new Map();
    for (const reading of parseQuery(query, vocabulary)) {
      for (const index of findCandidateIndexes(reading)) {
        for (const match of matchPlace(places[index], reading, countryTerms)) {
          if (match.cost < (matchesByIndex.get(index)?.cost ?? Infinity)) {
            matchesByIndex.set(index, { ...match, index });
          }
        }
      }
    }
    const isAbroad = ({ place }) =>
      Boolean(
        countryCode && place.countryCode && place.countryCode !== countryCode,
      );
    const matches = [...matchesByIndex.values()].sort(
      (a, b) =>
        a.cost - b.cost || isAbroad(a) - isAbroad(b) || a.index - b.index,
    );
    return matches
      .slice(0, MAX_RESULT_COUNT)
      .filter(({ cost }) => cost <= matches[0].cost + MAX_COST_ABOVE_BEST);
  }

  /** Returns `[{ lat, lng, label }]`, best first. */
  function searchAddresses(query, { countryCode } = {}) {
    return rankMatches(query, countryCode)
      .flatMap(listResults)
      .slice(0, MAX_RESULT_COUNT);
  }

  /**
   * Returns the best result with its `precision` ("address", "street" or "town"),
   * or null. `isExact` means one house that matches every word as typed.
   */
  function geocodeAddress(query, { countryCode } = {}) {
    const [best, second] = rankMatches(query, countryCode);
    if (!best) {
      return null;
    }
    return {
      ...listResults(best)[0],
      precision: getPrecision(best),
      isExact:
        best.houses.length === 1 &&
        best.cost <= COSTS.missingStreetType &&
        second?.cost !== best.cost,
    };
  }

  return { searchAddresses, geocodeAddress };
}

// Indexing "st" or "north" would make most streets candidates of most queries.
function indexPlaces(places) {
  const placeIndexesByTerm = new Map();
  places.forEach(({ nameTerms }, index) => {
    const distinctiveTerms = nameTerms.filter(isDistinctive);
    for (const term of distinctiveTerms.length > 0
      ? distinctiveTerms
      : nameTerms.slice(0, 1)) {
      if (!placeIndexesByTerm.has(term)) {
        placeIndexesByTerm.set(term, []);
      }
      placeIndexesByTerm.get(term).push(index);
    }
  });
  return placeIndexesByTerm;
}

function getPrecision({ place, houses }) {
  if (houses.length > 0) {
    return "address";
  }
  return place.street ? "street" : "town";
}

function listResults({ place, houses, number }) {
  const { street, city, region, countryCode } = place;
  const createResult = ({ lat, lng }, ...labelParts) => ({
    lat,
    lng,
    label: labelParts.filter(Boolean).join(", "),
  });

  if (houses.length > 0) {
    return houses.map((house) =>
      createResult(
        house,
        `${house.number} ${street}`,
        city,
        `${region} ${house.postcode}`.trim(),
      ),
    );
  }
  return street
    ? [createResult(findStreetPosition(place, number), street, city, region)]
    : [createResult(place, city, region, getCountryName(countryCode))];
}
