/**
 * What each difference between a query and a place costs; the lowest total
 * ranks first. A missing house costs less than any inexact word, so "10 Clay St"
 * falls back to Clay St rather than moving to 10 Clary St.
 */
export default {
  missingStreetType: 4,
  similarHouse: 6,
  missingHouse: 9,
  prefixOfLastWord: 10,
  missingNameWord: 12,
  prefix: 18,
  typo: 20,
  secondTypo: 6,
  unmatchedGenericWord: 22,
  unmatchedWord: 28,
  townFallback: 150,
  unconfirmedTown: 200,
};
