import { fireEvent } from "@testing-library/react-native";

import { DAY_MS } from "~/lib/time";

import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";
import { createSyncedPhone, getActions } from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

async function openSettings() {
  const { employee } = await seedCompany();
  const phone = await openApp(employee);
  await createSideMenuPage(phone).openScreen("Settings");
  return phone;
}

test.each([
  ["themeMode", "theme-dark", "dark"],
  ["accuracyMode", "accuracy-balanced", "balanced"],
])(
  "keeps the chosen %s across a restart",
  async (name, testId, expectedValue) => {
    const phone = await openSettings();
    const getValue = () => phone.services.preferences.getState()[name];
    fireEvent.press(await phone.screen.findByTestId(testId));
    await waitUntil(() => getValue() === expectedValue);

    await phone.restart();
    await phone.waitForUserScope();

    expect(getValue()).toBe(expectedValue);
  },
);

test("shows the storage used and the version", async () => {
  const { employee } = await seedCompany();
  const phone = await openApp(employee);
  phone.adapters.files.createCacheFile({ sizeBytes: 2 * 1024 * 1024 });

  await createSideMenuPage(phone).openScreen("Settings");

  expect(await phone.screen.findByText("2 MB")).toBeOnTheScreen();
  expect(
    phone.screen.getByText(`Crewline ${phone.adapters.device.appVersion}`),
  ).toBeOnTheScreen();
});

test("Clear cache removes only the tracks that ended over 7 days ago", async () => {
  const { employee } = await seedCompany();
  const phone = await createSyncedPhone(employee);
  phone.setOnline(false);
  const { offlineCopy } = phone.services.getUserScope();
  await offlineCopy.setDocuments([
    ["tracks/old", { id: "old", endedAt: Date.now() - 8 * DAY_MS }],
    ["tracks/old/points/0", { id: "0" }],
    ["tracks/recent", { id: "recent", endedAt: Date.now() - 6 * DAY_MS }],
    ["tracks/recording", { id: "recording", endedAt: null }],
  ]);

  await getActions(phone, "cache").clearCache();

  const paths = offlineCopy.listEntries().map(([path]) => path);
  expect(paths.filter((path) => path.startsWith("tracks/"))).toEqual([
    "tracks/recent",
    "tracks/recording",
  ]);
});
