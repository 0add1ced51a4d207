import openApp from "../support/openApp";
import createMapPage from "../support/pages/createMapPage";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

const GATE = { lat: 42.3675, lng: -71.1052 };
const GATE_PIN = "Marked point: Side gate";

let company;
let phone;
let map;

beforeEach(async () => {
  company = await seedCompany();
  phone = await openApp(company.employee);
  map = createMapPage(phone);
  await map.openScreen();
  await map.findPin("Your position");
});

function waitForPoint(isMatch) {
  return waitUntil(async () =>
    (await company.listDocuments("markedPoints")).find(isMatch),
  );
}

async function markGate() {
  await map.longPressAt(GATE);
  await map.savePoint({ label: "Side gate", note: "Code 4711" });
  await map.findPin(GATE_PIN);
}

test("check 12: a long-pressed point appears when saved and disappears when deleted", async () => {
  await markGate();
  expect(
    await waitForPoint(({ label }) => label === "Side gate"),
  ).toMatchObject({ ...GATE, note: "Code 4711", userId: company.employee.id });

  await map.deleteSelectedPoint();

  await map.waitForPinRemoval(GATE_PIN);
  expect(await waitForPoint(({ deletedAt }) => deletedAt)).toMatchObject({
    lat: null,
    label: "",
    note: "",
  });
});

test("a point marked, edited and deleted offline stays deleted after the sync", async () => {
  phone.setOnline(false);
  await markGate();
  await map.pressButton("point-edit");
  await map.savePoint({ label: "Rear gate" });
  await map.findPin("Marked point: Rear gate");
  await map.deleteSelectedPoint();
  await map.waitForPinRemoval(/^Marked point:/);

  phone.setOnline(true);

  expect(await waitForPoint(({ deletedAt }) => deletedAt)).toMatchObject({
    revision: 3,
  });
  await createSideMenuPage(phone).waitForSyncText("Synced");
  expect(phone.screen.queryByLabelText(/^Marked point:/)).not.toBeOnTheScreen();
});

test("marks the current position without a long press", async () => {
  await map.pressButton("map-mark-position");
  await map.savePoint({ label: "Van" });

  const { lat, lng } = phone.adapters.location.getPosition();
  expect(await waitForPoint(({ label }) => label === "Van")).toMatchObject({
    lat,
    lng,
  });
});
