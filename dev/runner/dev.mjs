// Usage: npm run dev [-- --lan]
import { parseArgs } from "node:util";

import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import seedDemoCompany from "../seed/seedDemoCompany.mjs";
import emulatorEnvironment from "./emulatorEnvironment.mjs";
import findLanAddress from "./findLanAddress.mjs";
import { checkPortsAreFree } from "./prerequisites.mjs";
import { buildPreviewBundle, PREVIEW_URL } from "./preview.mjs";
import reportProgress from "./reportProgress.mjs";
import runCommand from "./runCommand.mjs";
import { checkBackendPrerequisites, startBackend } from "./startBackend.mjs";
import startMetro from "./startMetro.mjs";
import warmCallables from "./warmCallables.mjs";
import watchFunctions from "./watchFunctions.mjs";

const ALL_INTERFACES = "0.0.0.0";
// Each warm function holds about 100 MB, so only those of the main job start early.
const MAIN_CALLABLES = ["createTasks", "updateTask", "searchAddresses"];

function printMail({ to, subject, text }) {
  console.log(
    `\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, "  ")}\n`,
  );
}

function printInstructions({ logins, isLan, phoneHost }) {
  const lanOption = isLan ? " -- --lan --device" : "";
  const loginLines = logins.map(
    ({ role, name, email, password }) =>
      `  ${role.padEnd(11)} ${name.padEnd(20)} ${email.padEnd(32)} ${password}`,
  );
  console.log(`
Crewline is running.

  Phone            In a second terminal: npm run android${lanOption}, or npm run ios${lanOption}
                   An installed development build opens http://${phoneHost}:${PORTS.phone}
  Browser preview  ${PREVIEW_URL}

Test logins
${loginLines.join("\n")}

Mail is printed here. Logs are in .cache/logs. Ctrl-C stops everything.`);
}

await runCommand(async ({ addCleanup }) => {
  const isLan = parseArgs({ options: { lan: { type: "boolean" } } }).values.lan;
  const phoneHost = isLan ? findLanAddress() : LOOPBACK_HOST;
  Object.assign(process.env, emulatorEnvironment, {
    DEV_BACKEND_HOST: phoneHost,
  });

  await checkBackendPrerequisites();
  await checkPortsAreFree(["phone", "preview"]);

  const phone = startMetro({ entryName: "phone", host: phoneHost });
  const preview = startMetro({ entryName: "preview" });
  addCleanup(() => Promise.all([phone.stop(), preview.stop()]));

  const [emulators] = await Promise.all([
    startBackend({
      addCleanup,
      host: isLan ? ALL_INTERFACES : LOOPBACK_HOST,
      onMail: printMail,
    }),
    phone.ready,
    preview.ready,
  ]);
  const [logins] = await reportProgress(
    "Seeding the demo company and building the browser preview",
    Promise.all([
      seedDemoCompany(),
      warmCallables(MAIN_CALLABLES),
      // Metro keeps watching, so a compile error can be fixed without a restart.
      buildPreviewBundle().catch((error) => console.error(error.message)),
    ]),
  );
  addCleanup(watchFunctions());

  printInstructions({ logins, isLan, phoneHost });
  return Promise.race([emulators.failure, phone.failure, preview.failure]);
});
