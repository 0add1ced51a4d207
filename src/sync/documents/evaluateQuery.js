// As in Firestore, a range filter never matches null.
const OPERATORS = {
  "==": (value, operand) => value === operand,
  in: (value, operand) => operand.includes(value),
  "<": (value, operand) => value !== null && value < operand,
  "<=": (value, operand) => value !== null && value <= operand,
  ">": (value, operand) => value !== null && value > operand,
  ">=": (value, operand) => value !== null && value >= operand,
};

export function matchesFilters(document, query) {
  const matchesFilter = ([field, operator, operand]) =>
    OPERATORS[operator](document[field], operand);
  return (
    (query.where ?? []).every(matchesFilter) &&
    (query.whereAny?.some(matchesFilter) ?? true)
  );
}

/** A missing value sorts last: it is a server time that a pending write has yet to get. */
function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  if (left === undefined || right === null) {
    return 1;
  }
  if (right === undefined || left === null) {
    return -1;
  }
  return left < right ? -1 : 1;
}

function compareDocuments(left, right, orderBy) {
  for (const [field, direction] of orderBy) {
    const order = compareValues(left[field], right[field]);
    if (order !== 0) {
      return direction === "desc" ? -order : order;
    }
  }
  return compareValues(left.id, right.id);
}

/** Applies the query's filters, order and limit to `documents` on the phone. */
export default function evaluateQuery(documents, query) {
  return documents
    .filter((document) => matchesFilters(document, query))
    .sort((left, right) => compareDocuments(left, right, query.orderBy ?? []))
    .slice(0, query.limit);
}
