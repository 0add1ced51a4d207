// Usage: npm run screenshots [-- FILTER] [--variant light-390|dark-390|light-320|dark-320]
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import launchBrowser from "../../test/browser/support/launchBrowser.mjs";
import openPhonePage from "../../test/browser/support/openPhonePage.mjs";
import TIME_ZONE from "../../test/support/timeZone.js";
import emulatorEnvironment from "../runner/emulatorEnvironment.mjs";
import { ROOT_DIRECTORY } from "../runner/paths.mjs";
import { ensurePreview } from "../runner/preview.mjs";
import runCommand, { CommandError } from "../runner/runCommand.mjs";
import { ensureBackend } from "../runner/startBackend.mjs";
import seedDemoCompany from "../seed/seedDemoCompany.mjs";
import captureState, { VARIANTS } from "./captureState.mjs";

const SCENE_DIRECTORY = new URL("scenes/", import.meta.url);

function parseOptions() {
  const { values, positionals } = parseArgs({
    options: { variant: { type: "string" } },
    allowPositionals: true,
  });
  const [filter = ""] = positionals;

  const subjects = fs
    .readdirSync(SCENE_DIRECTORY)
    .map((fileName) => path.basename(fileName, ".mjs"))
    .filter((subject) => subject.includes(filter));
  if (subjects.length === 0) {
    throw new CommandError(
      `No file in dev/screenshots/scenes matches "${filter}".`,
    );
  }
  if (values.variant && !VARIANTS[values.variant]) {
    throw new CommandError(
      `--variant must be one of ${Object.keys(VARIANTS).join(", ")}.`,
    );
  }
  return {
    subjects,
    variantNames: values.variant ? [values.variant] : Object.keys(VARIANTS),
  };
}

/** Runs one scene file on a demo company of its own. Returns the problems that occurred. */
async function runScene({ browser, subject, variantNames }) {
  const { default: playScene } = await import(
    new URL(`${subject}.mjs`, SCENE_DIRECTORY)
  );
  const logins = await seedDemoCompany({
    emailDomain: `${randomUUID().slice(0, 6)}.test`,
  });
  const outputDirectory = path.join(ROOT_DIRECTORY, "screenshots", subject);
  const phones = [];
  const problems = [];

  /** `user` is a role, which selects its first login, or a login. Without it the phone is signed out. */
  async function openPhone(user) {
    const phone = await openPhonePage(browser, {
      ...VARIANTS[variantNames[0]],
      user: logins.find(({ role }) => role === user) ?? user,
    });
    phones.push(phone);
    return {
      ...phone,
      async captureState(stateName) {
        console.log(
          await captureState(phone.page, {
            stateName,
            variantNames,
            outputDirectory,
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
  const { subjects, variantNames } = parseOptions();
  Object.assign(process.env, emulatorEnvironment, { TZ: TIME_ZONE });

  await ensureBackend({ addCleanup });
  await ensurePreview({ addCleanup });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  let problemCount = 0;
  for (const subject of subjects) {
    const problems = await runScene({ browser, subject, variantNames });
    problems.forEach((problem) => console.error(`${subject}: ${problem}`));
    problemCount += problems.length;
  }
  return problemCount === 0 ? 0 : 1;
});
