/**
 * Captures the first-load, offline and load-error states of `routes`, which
 * maps a state name's prefix to the arguments of `navigate`. The phone must
 * have been opened with `areQueriesStalled`, and its queries run afterwards.
 */
export default async function captureLoadStates(phone, routes) {
  async function captureRoutes(suffix) {
    for (const [prefix, [routeName, params]] of Object.entries(routes)) {
      await phone.resetToRoute(routeName, params);
      await phone.captureState(`${prefix}-${suffix}`);
    }
  }

  await captureRoutes("loading");
  await phone.setOnline(false);
  await captureRoutes("not-stored");
  await phone.setOnline(true);
  await phone.failQueries();
  await captureRoutes("load-error");
  await phone.resumeQueries();
}
