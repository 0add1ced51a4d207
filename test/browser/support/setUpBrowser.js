import launchBrowser from "./launchBrowser.mjs";
import openPhonePage from "./openPhonePage.mjs";

/**
 * Call once at the top of a test file. Returns `openPhone(options)`, with the options
 * of openPhonePage. Each phone closes after its test, which a console error fails.
 */
export default function setUpBrowser() {
  const openPhones = [];
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser.close());

  afterEach(async () => {
    const phones = openPhones.splice(0);
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(errors).toEqual([]);
  });

  return async function openPhone(options) {
    const phone = await openPhonePage(browser, options);
    openPhones.push(phone);
    return phone;
  };
}
