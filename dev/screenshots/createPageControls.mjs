/** Locators that skip the screens under the top one, which stay in the DOM. */
export default function createPageControls({ page }) {
  const findById = (testID) =>
    page.getByTestId(testID).filter({ visible: true }).first();
  const findByText = (text) =>
    page.getByText(text).filter({ visible: true }).last();

  return {
    findById,
    findByText,
    pressControl: (testID) => findById(testID).click(),
    pressButton: (name) =>
      page
        .getByRole("button", { name })
        .filter({ visible: true })
        .last()
        .click(),
    /** Closes every screen above home, then opens the route. */
    resetToRoute: (name, params) =>
      page.evaluate(
        (route) => {
          const { navigationRef } = globalThis.crewline;
          const [homeRoute] =
            navigationRef.getRootState().routes[0].state.routes;
          const routes =
            route.name === homeRoute.name ? [homeRoute] : [homeRoute, route];
          navigationRef.reset({ routes });
        },
        { name, params },
      ),
    scrollToTop: (testID) =>
      findById(testID).evaluate((element) => element.scrollIntoView()),
  };
}
