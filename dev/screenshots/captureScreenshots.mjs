// Usage: npm run screenshots -- [SUBJECT]... [--variant NAME]... [--state PATTERN]
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import launchBrowser from "../../test/browser/support/launchBrowser.mjs";
import openPhonePage from "../../test/browser/support/openPhonePage.mjs";
import emulatorEnvironment from "../runner/emulatorEnvironment.mjs";
import { ROOT_DIRECTORY } from "../runner/paths.mjs";
import { ensurePreview } from "../runner/preview.mjs";
import reportProgress from "../runner/reportProgress.mjs";
import runCommand, { CommandError } from "../runner/runCommand.mjs";
import { ensureBackend, isBackendRunning } from "../runner/startBackend.mjs";
import seedDemoCompany from "../seed/seedDemoCompany.mjs";
import captureState, { VARIANTS } from "./captureState.mjs";
import createPageControls from "./createPageControls.mjs";
import createQueryControls from "./createQueryControls.mjs";
import resetBackend from "./resetBackend.mjs";

const SCENE_DIRECTORY = new URL("scenes/", import.meta.url);
const SCENE_HOUR = 10;
// Covers an upload, and the retries before a queued item fails.
const STEP_TIMEOUT_MS = 120_000;

function parseOptions() {
  const { values, positionals } = parseArgs({
    options: {
      variant: {
        type: "string",
        multiple: true,
        default: Object.keys(VARIANTS),
      },
      state: { type: "string", default: "" },
    },
    allowPositionals: true,
  });

  const allSubjects = fs
    .readdirSync(SCENE_DIRECTORY)
    .map((fileName) => path.basename(fileName, ".mjs"));
  if (positionals.some((subject) => !allSubjects.includes(subject))) {
    throw new CommandError(`SUBJECT must be one of ${allSubjects.join(", ")}.`);
  }
  if (values.variant.some((variantName) => !VARIANTS[variantName])) {
    throw new CommandError(
      `--variant must be one of ${Object.keys(VARIANTS).join(", ")}.`,
    );
  }
  return {
    subjects: positionals.length > 0 ? positionals : allSubjects,
    variantNames: values.variant,
    statePattern: new RegExp(values.state),
  };
}

/** The demo's schedule surrounds the current time. In this zone it falls within one working day. */
function findSceneTimeZone() {
  const getHour = (timeZone) =>
    Number(
      new Date().toLocaleString("en-US", {
        timeZone,
        hour: "numeric",
        hourCycle: "h23",
      }),
    );
  return Intl.supportedValuesOf("timeZone").find(
    (timeZone) => getHour(timeZone) === SCENE_HOUR,
  );
}

/** Runs one scene file on a demo company of its own. Returns the problems that occurred. */
async function runScene({ browser, subject, variantNames, statePattern }) {
  const { default: playScene } = await import(
    new URL(`${subject}.mjs`, SCENE_DIRECTORY)
  );
  process.env.TZ = findSceneTimeZone();
  const logins = await seedDemoCompany({
    emailDomain: `${randomUUID().slice(0, 6)}.test`,
  });
  const outputDirectory = path.join(ROOT_DIRECTORY, "screenshots", subject);
  const phones = [];
  const problems = [];

  /**
   * `user` is a role, which selects its first login, or a login. Without it the phone is signed out.
   * With `areQueriesStalled`, it has no data except the user and the company.
   */
  async function openPhone(user, { areQueriesStalled = false } = {}) {
    const { colorScheme, viewport } = VARIANTS[variantNames[0]];
    const phone = await openPhonePage(browser, {
      colorScheme,
      viewport,
      timezoneId: process.env.TZ,
      reducedMotion: "reduce",
    });
    phones.push(phone);
    phone.page.setDefaultTimeout(STEP_TIMEOUT_MS);

    const pageControls = createPageControls(phone);
    const queryControls = createQueryControls(phone);
    const login = logins.find(({ role }) => role === user) ?? user;
    if (areQueriesStalled) {
      await queryControls.signInWithStalledQueries(login);
    } else if (login) {
      await phone.signIn(login);
    }

    return {
      ...phone,
      login,
      ...pageControls,
      ...queryControls,
      async captureState(stateName, { topTestID } = {}) {
        if (!statePattern.test(stateName)) return;
        console.log(
          await captureState(phone.page, {
            stateName,
            variantNames,
            outputDirectory,
            topElement: topTestID && pageControls.findById(topTestID),
          }),
        );
      },
    };
  }

  try {
    await playScene({ openPhone, logins });
  } catch (error) {
    problems.push(error.stack);
    for (const [index, { page }] of phones.entries()) {
      if (page.isClosed()) continue;
      const filePath = path.join(outputDirectory, `failure-${index + 1}.png`);
      await page.screenshot({ path: filePath });
      problems.push(`The screen at the failure: ${filePath}`);
    }
  }
  problems.push(...new Set(phones.flatMap((phone) => phone.errors)));
  await Promise.all(phones.map((phone) => phone.close()));
  return problems;
}

await runCommand(async ({ addCleanup }) => {
  const { subjects, ...options } = parseOptions();
  Object.assign(process.env, emulatorEnvironment);

  const ownsBackend = !(await isBackendRunning());
  await ensureBackend({ addCleanup });
  await ensurePreview({ addCleanup });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  let problemCount = 0;
  for (const [index, subject] of subjects.entries()) {
    // The emulators of a running `npm run dev` hold the developer's data.
    if (index > 0 && ownsBackend) {
      await reportProgress("Resetting the emulators", resetBackend());
    }
    const problems = await runScene({ browser, subject, ...options });
    problems.forEach((problem) => console.error(`${subject}: ${problem}`));
    problemCount += problems.length;
  }
  return problemCount === 0 ? 0 : 1;
});
