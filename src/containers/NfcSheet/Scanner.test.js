import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ServicesContext } from "~/hooks/useServices";
import { UserScopeContext } from "~/hooks/useUserScope";

import { buildTag } from "../../../test/support/builders/taskBuilders";
import createFakeTaskScope from "../../../test/support/createFakeTaskScope";
import renderWithTheme from "../../../test/support/renderWithTheme";
import Scanner from "./Scanner";

jest.mock("~/hooks/useIsOffline", () => () => false);

const TAG = buildTag({ id: "tag", companyId: "company" });

async function openSheet({ nfcStatus = "ready", ...props } = {}) {
  const scope = createFakeTaskScope({ "nfcTags/tag": TAG });
  const callbacks = { onScan: jest.fn(), onClose: jest.fn() };
  scope.adapters.nfc.setStatus(nfcStatus);
  renderWithTheme(
    <ServicesContext value={scope}>
      <UserScopeContext value={scope}>
        <Scanner task={{ nfcTagId: TAG.id }} {...callbacks} {...props} />
      </UserScopeContext>
    </ServicesContext>,
  );
  await act(async () => {});
  return { ...scope.adapters, ...callbacks };
}

test("names the tag to look for", async () => {
  await openSheet();

  expect(screen.getByText("Hold phone to tag")).toBeOnTheScreen();
  expect(screen.getByText(/Roof hatch/)).toBeOnTheScreen();
});

test.each([
  [TAG.uid, "Tag matches", "success"],
  ["04112233445566", "Wrong tag", "warning"],
])("announces %s as '%s' with %s feedback", async (uid, title, feedback) => {
  const { haptics, nfc } = await openSheet();

  await act(async () => nfc.presentTag(uid));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(haptics.getPlayedFeedback()).toEqual([feedback]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(title),
  );
});

test("closes after the scan when there is no tag to match", async () => {
  const { nfc, onClose, onScan } = await openSheet({ task: null });

  await act(async () => nfc.presentTag("04:11:22:33"));

  expect(onScan).toHaveBeenCalledWith({
    uid: "04112233",
    tagLabel: null,
    isMatch: null,
  });
  expect(onClose).toHaveBeenCalled();
});

test.each([
  ["Scan cancelled", (nfc) => nfc.cancelScan()],
  ["Couldn't read the tag", (nfc) => nfc.failScan()],
  ["This tag can't be used", (nfc) => nfc.presentTag("08A1B2C3")],
])("shows '%s' and reports no scan", async (title, endScan) => {
  const { nfc, onScan } = await openSheet();

  await act(async () => endScan(nfc));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(onScan).not.toHaveBeenCalled();
});

test("says why a scan could not be saved", async () => {
  const onScan = () => Promise.reject({ reason: "storageFailed" });
  const { nfc } = await openSheet({ onScan });

  await act(async () => nfc.presentTag(TAG.uid));

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test.each([
  ["disabled", "NFC is off"],
  ["unsupported", "NFC is not supported"],
])("links to settings when NFC is %s", async (nfcStatus, title) => {
  const { links } = await openSheet({ nfcStatus });

  await act(async () => fireEvent.press(screen.getByText("Open settings")));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(links.getOpenedSettings()).toEqual(["nfc"]);
});

test("reads again on return from turning NFC on", async () => {
  const { appState, nfc } = await openSheet({ nfcStatus: "disabled" });

  await act(async () => appState.setActive(false));
  nfc.setStatus("ready");
  await act(async () => appState.setActive(true));

  expect(nfc.isScanning()).toBe(true);
});

test("releases the reader in the background", async () => {
  const { appState, nfc } = await openSheet();

  await act(async () => appState.setActive(false));

  expect(nfc.isScanning()).toBe(false);
});

test("reports one scan after a return from the background", async () => {
  const { appState, nfc, onScan } = await openSheet();
  await act(async () => appState.setActive(false));
  await act(async () => appState.setActive(true));

  await act(async () => nfc.presentTag(TAG.uid));

  expect(onScan).toHaveBeenCalledTimes(1);
});

test("releases the reader when the sheet closes", async () => {
  const { nfc } = await openSheet();

  screen.unmount();

  expect(nfc.isScanning()).toBe(false);
});
