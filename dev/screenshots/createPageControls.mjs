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
    scrollToTop: (testID) =>
      findById(testID).evaluate((element) => element.scrollIntoView()),
  };
}
