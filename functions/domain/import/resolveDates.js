import parseDate from "./parseDate.js";

/**
 * Resolves a column of date texts to `[{ day, alternatives }]`. A date that reads
 * both ways follows `dateOrder` ("dayFirst" or "monthFirst"), or else the one
 * order that the column's other dates with its separator prove. Failing both,
 * `day` is null and `alternatives` holds `{ dayFirst, monthFirst }`.
 */
export default function resolveDates(texts, dateOrder) {
  const dates = texts.map(parseDate);
  const provenOrders = new Set(
    dates
      .filter(
        ({ dayFirst, monthFirst }) => Boolean(dayFirst) !== Boolean(monthFirst),
      )
      .map(
        ({ dayFirst, separator }) =>
          `${separator}${dayFirst ? "dayFirst" : "monthFirst"}`,
      ),
  );

  function inferOrder(separator) {
    const orders = ["dayFirst", "monthFirst"].filter((order) =>
      provenOrders.has(`${separator}${order}`),
    );
    return orders.length === 1 ? orders[0] : null;
  }

  return dates.map(({ separator, ...days }) => {
    const { dayFirst, monthFirst } = days;
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
      return { day: dayFirst ?? monthFirst, alternatives: null };
    }
    const order = dateOrder ?? inferOrder(separator);
    return order
      ? { day: days[order], alternatives: null }
      : { day: null, alternatives: days };
  });
}
