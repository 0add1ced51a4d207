const getUrlPattern = (name) => new RegExp(`/${name}$`);

/** Holds the calls of the callable `name`. Resolves to a function that lets them proceed. */
export async function holdCallable({ page }, name) {
  let releaseCalls;
  const released = new Promise((resolve) => {
    releaseCalls = resolve;
  });
  await page.route(getUrlPattern(name), async (route) => {
    await released;
    await route.continue();
  });
  return releaseCalls;
}

/** Answers the next call of the callable `name` with a server error. */
export function failNextCall({ page }, name) {
  return page.route(
    getUrlPattern(name),
    (route) =>
      route.fulfill({
        status: 500,
        json: {
          error: {
            status: "INTERNAL",
            message: "Injected failure",
            details: { reason: "serverError" },
          },
        },
      }),
    { times: 1 },
  );
}
