// In each group, the first spelling is the term that all of them index as.
const parseGroups = (text) =>
  text.split(",").map((group) => group.trim().split(/\s+/));

// "St" stands for both Street and Saint, so the three share one term.
const STREET_TYPE_GROUPS = parseGroups(`
  st street str strasse saint, ave avenue av aven avenida, rd road, dr drive drv,
  blvd boulevard bd boul, ln lane, ct court crt, pl place, sq square sqr,
  ter terrace terr tce, cir circle circ, pkwy parkway pky, hwy highway,
  tpke turnpike tpk, expy expressway, fwy freeway, way wy, pk park, aly alley,
  cres crescent, cl close, plz plaza, trl trail, gdns gardens, lndg landing,
  ext extension, xing crossing, rte route rt, wlk walk, whf wharf, hts heights`);

const DIRECTION_GROUPS = parseGroups(`
  n north, s south, e east, w west,
  ne northeast, nw northwest, se southeast, sw southwest`);

const WORD_GROUPS = parseGroups(`
  mt mount, ft fort, pt point, ste sainte, ctr center centre, hl hill, jr junior,
  msgr monsignor, cpl corporal, gen general, univ university,
  massachusetts mass, commonwealth comm`);

const NUMBER_GROUPS = parseGroups(`
  1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten,
  1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth, 7th seventh,
  8th eighth, 9th ninth, 10th tenth, 11th eleventh, 12th twelfth, r rear`);

const TERMS_BY_SPELLING = new Map(
  [STREET_TYPE_GROUPS, DIRECTION_GROUPS, WORD_GROUPS, NUMBER_GROUPS]
    .flat()
    .flatMap((group) => group.map((spelling) => [spelling, group[0]])),
);
const STREET_TYPES = new Set(STREET_TYPE_GROUPS.map(([term]) => term));
const DIRECTIONS = new Set(DIRECTION_GROUPS.map(([term]) => term));

export const KNOWN_SPELLINGS = [...TERMS_BY_SPELLING.keys()];

export function getTerm(spelling) {
  return TERMS_BY_SPELLING.get(spelling) ?? spelling;
}

export function isStreetType(term) {
  return STREET_TYPES.has(term);
}

export function isDirection(term) {
  return DIRECTIONS.has(term);
}

export function isNumber(term) {
  return /^\d+$/.test(term);
}

/** False for terms such as "st", "north" or "12", which identify no place on their own. */
export function isDistinctive(term) {
  return !isStreetType(term) && !isDirection(term) && !isNumber(term);
}
