import { waitFor } from "@testing-library/react-native";

import { addDays, toDateKey } from "~/lib/time";

import { ADDRESS_FIELDS } from "../support/builders/taskBuilders";
import openApp from "../support/openApp";
import createMapPage from "../support/pages/createMapPage";
import createPermissionPromptPage from "../support/pages/createPermissionPromptPage";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";

const TASK_PIN = "Task 1: Replace air filters, New";

let company;

beforeEach(async () => {
  company = await seedCompany();
});

async function openMap(deviceOptions) {
  const phone = await openApp(company.employee, deviceOptions);
  const map = createMapPage(phone);
  await map.openScreen();
  return { phone, map };
}

describe("pins", () => {
  test("a task pin shows a card that opens the task", async () => {
    await company.addTask(ADDRESS_FIELDS);
    const { phone, map } = await openMap();

    await map.pressPin(TASK_PIN);
    await (await map.findCard()).findByText(ADDRESS_FIELDS.address);
    await map.pressButton("pin-open-task");

    expect(await phone.screen.findByTestId("stepper-new")).toBeOnTheScreen();
  });

  test("omits cancelled tasks and tasks of other days", async () => {
    const scheduledDate = addDays(toDateKey(Date.now()), 1);
    await company.addTask({ ...ADDRESS_FIELDS, scheduledDate });
    await company.addTask({ ...ADDRESS_FIELDS, status: "cancelled" });
    await company.addTask({ ...ADDRESS_FIELDS, title: "Bleed radiators" });

    const { phone, map } = await openMap();

    await map.findPin(/Bleed radiators/);
    expect(
      phone.screen.queryByLabelText(/Replace air filters/),
    ).not.toBeOnTheScreen();
  });

  test("lists the tasks of a cluster at one address", async () => {
    await company.addTask(ADDRESS_FIELDS);
    await company.addTask({ ...ADDRESS_FIELDS, title: "Bleed radiators" });
    const { phone, map } = await openMap();

    await map.pressPin("Group of 2 pins");

    expect(
      await phone.screen.findByText(/Task \d: Bleed radiators/),
    ).toBeOnTheScreen();
  });

  test('"Open in map" selects the task for a dispatcher, who is not located', async () => {
    const task = await company.addTask({ ...ADDRESS_FIELDS, assigneeId: null });
    const phone = await openApp(company.dispatcher);
    const map = createMapPage(phone);

    await map.pressButton(`unassigned-${task.id}`);
    await map.pressButton("open-in-map");

    expect((await map.findCard()).getByText(task.title)).toBeOnTheScreen();
    expect(phone.adapters.location.getWatcherCount()).toBe(0);
  });
});

describe("search", () => {
  test("offers directions to a found address", async () => {
    const { phone, map } = await openMap();

    await map.typeSearch("77 Massachusetts Ave");
    await map.chooseResult(/^77 Massachusetts Ave/);
    await map.pressButton("pin-navigate");

    await waitFor(() =>
      expect(phone.adapters.links.getOpenedDirections()).toMatchObject([
        { lat: 42.3592, lng: -71.0932 },
      ]),
    );
  });

  test("finds a task offline and says that addresses need a connection", async () => {
    await company.addTask(ADDRESS_FIELDS);
    const { phone, map } = await openMap();
    await map.findPin(TASK_PIN);
    phone.setOnline(false);

    await map.typeSearch("filters");

    await phone.screen.findByText("Address search needs a connection.");
    await map.chooseResult("Replace air filters");
    expect((await map.findCard()).getByText("Open task")).toBeOnTheScreen();
  });
});

describe("permissions", () => {
  test("shows the position and its accuracy once the user has allowed it", async () => {
    const { phone, map } = await openMap({ permissionStatus: "undetermined" });
    const prompt = createPermissionPromptPage(phone);

    await prompt.declineStep("notifications");
    await prompt.acceptStep("foreground");

    await map.findPin("Your position");
    expect(phone.screen.getByTestId("map-circle-position")).toBeOnTheScreen();
  });

  test("shows the pins under a banner when the permission is revoked", async () => {
    await company.addTask(ADDRESS_FIELDS);
    const { phone, map } = await openMap();
    await map.findPin("Your position");

    phone.adapters.appState.setActive(false);
    phone.adapters.permissions.setStatus("foregroundLocation", "denied");
    phone.adapters.appState.setActive(true);

    await phone.screen.findByText(/^Allow location to show where you are/);
    await map.waitForPinRemoval("Your position");
    expect(await map.findPin(TASK_PIN)).toBeOnTheScreen();
  });

  test("Settings opens the system page when location services are off", async () => {
    const phone = await openApp(company.employee);
    phone.adapters.appState.setActive(false);
    phone.adapters.location.setServiceEnabled(false);
    phone.adapters.appState.setActive(true);
    await createSideMenuPage(phone).openScreen("Settings");

    await createMapPage(phone).pressButton("location-remedy-service");

    await waitFor(() =>
      expect(phone.adapters.links.getOpenedSettings()).toEqual(["location"]),
    );
  });
});
