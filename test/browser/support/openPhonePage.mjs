import { PREVIEW_URL } from "../../../dev/runner/preview.mjs";
import TIME_ZONE from "../../support/timeZone.js";

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 120_000;
const END_LISTENERS_TIMEOUT_MS = 1500;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

// Chromium logs each failed request and Firestore each lost connection. Offline
// use and refused sign-ins cause both.
const NETWORK_ERROR_PATTERN =
  /^Failed to load resource|Could not reach Cloud Firestore/;

function collectErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      message.type() === "error" &&
      !NETWORK_ERROR_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** The emulator keeps serving a closed page's listeners, which slows every later write. */
async function endListeners(page) {
  await Promise.allSettled([
    page.waitForResponse(/TYPE=terminate/, {
      timeout: END_LISTENERS_TIMEOUT_MS,
    }),
    page.evaluate(() =>
      globalThis.crewline.adapters.connectivity.setConnected(false),
    ),
  ]);
}

function createPhoneControls(page, errors) {
  /** Calls a method of a fake, such as `callAdapter("nfc", "presentTag", uid)`. */
  const callAdapter = (adapterName, methodName, ...args) =>
    page.evaluate(
      (call) =>
        globalThis.crewline.adapters[call.adapterName][call.methodName](
          ...call.args,
        ),
      { adapterName, methodName, args },
    );

  return {
    callAdapter,
    setOnline: (isOnline) =>
      callAdapter("connectivity", "setConnected", isOnline),

    /** Loads the preview. A second call restarts the app on the same device. */
    async loadApp() {
      const startErrorCount = errors.length;
      await page.goto(PREVIEW_URL, { timeout: LOAD_TIMEOUT_MS });
      // Reports a compile or import error now, instead of as a timeout.
      if (errors.length > startErrorCount) {
        throw new Error(`The preview failed to load:\n${errors.join("\n")}`);
      }
      await page.waitForFunction(() => globalThis.crewline);
    },

    async signIn({ email, password }) {
      await page.evaluate(
        (login) =>
          globalThis.crewline.services.session
            .getState()
            .signInWithPassword(login.email, login.password),
        { email, password },
      );
      await page.getByTestId("open-menu").first().waitFor();
    },

    navigate: (routeName, params) =>
      page.evaluate(
        (route) =>
          globalThis.crewline.navigationRef.navigate(route.name, route.params),
        {
          name: routeName,
          params,
        },
      ),
  };
}

/**
 * Opens the preview as a phone of its own, signed in when `user` ({ email,
 * password }) is given. `errors` collects console errors and uncaught exceptions.
 */
export default async function openPhonePage(
  browser,
  {
    user,
    viewport = DEFAULT_VIEWPORT,
    colorScheme = "light",
    ...contextOptions
  } = {},
) {
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale: "en-US",
    timezoneId: TIME_ZONE,
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without Metro's sockets, an edit to the source cannot reload the page.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});

  const page = await context.newPage();
  const errors = collectErrors(page);
  const phone = {
    page,
    errors,
    async close() {
      await endListeners(page);
      await context.close();
    },
    ...createPhoneControls(page, errors),
  };
  await phone.loadApp();
  if (user) await phone.signIn(user);
  return phone;
}
