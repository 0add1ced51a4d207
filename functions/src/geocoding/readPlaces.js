import readGazetteerRows from "./readGazetteerRows.js";
import { inferCountryCode, listRegionNames } from "./regionNames.js";
import { splitTerms } from "./splitWords.js";

/**
 * Groups a gazetteer into places: streets, each with its houses, and towns. A
 * search ranks places and then looks the house up, so its cost depends on the
 * count of streets and not on the count of addresses.
 */
export default function readPlaces(csvText) {
  const placesByKey = new Map();
  const getTerms = memoizeFunction(splitTerms);
  const getRegionTerms = memoizeFunction((key) =>
    splitTerms(listRegionNames(...key.split("\n"))),
  );

  function findOrAddPlace(row, street) {
    const { city, region, lat, lng } = row;
    const countryCode = row.countryCode || inferCountryCode(region);
    const nameTerms = getTerms(street || city);
    const key = [
      Boolean(street),
      nameTerms,
      getTerms(city),
      region,
      countryCode,
    ].join("\n");
    if (!placesByKey.has(key)) {
      placesByKey.set(key, {
        street,
        city,
        region,
        countryCode,
        lat,
        lng,
        nameTerms,
        cityTerms: street ? [...getTerms(city)] : [],
        regionTerms: getRegionTerms(`${region}\n${countryCode}`),
        postcodeTerms: [],
        houses: [],
      });
    }
    return placesByKey.get(key);
  }

  readGazetteerRows(csvText, (row) => {
    const { street, number, postcode, lat, lng } = row;
    const place = findOrAddPlace(row, street);
    addMissing(place.cityTerms, getTerms(row.district));
    addMissing(place.postcodeTerms, getTerms(postcode));
    if (street && number) {
      place.houses.push({
        number,
        numberTerms: getTerms(number),
        postcode,
        lat,
        lng,
      });
    }
  });

  // A town with addresses but no row of its own takes the position of its middle street.
  for (const streets of groupStreetsByTown(placesByKey.values())) {
    findOrAddPlace(streets[Math.floor(streets.length / 2)], "");
  }
  return [...placesByKey.values()];
}

function groupStreetsByTown(places) {
  const streetsByTown = new Map();
  for (const place of places) {
    if (place.street && place.city) {
      const key = `${place.city}\n${place.region}`;
      if (!streetsByTown.has(key)) {
        streetsByTown.set(key, []);
      }
      streetsByTown.get(key).push(place);
    }
  }
  return [...streetsByTown.values()].map((streets) =>
    streets.sort((a, b) => a.lng - b.lng),
  );
}

function addMissing(terms, newTerms) {
  terms.push(...newTerms.filter((term) => !terms.includes(term)));
}

function memoizeFunction(compute) {
  const resultsByKey = new Map();
  return (key) => {
    if (!resultsByKey.has(key)) {
      resultsByKey.set(key, compute(key));
    }
    return resultsByKey.get(key);
  };
}
