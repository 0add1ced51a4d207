import { HOUR_MS, MINUTE_MS } from "~/lib/time";

import createFakeAdapters from "../../dev/fakes/createFakeAdapters";
import openLocationStores from "../../test/support/openLocationStores";

const SITE = { lat: 42.37, lng: -71.11 };

async function openStores(role) {
  const adapters = createFakeAdapters();
  return {
    ...adapters,
    ...(await openLocationStores(adapters, role)),
    systemPermissions: adapters.permissions,
  };
}

describe("position store", () => {
  test("has a fix for an employee without any screen requesting one", async () => {
    const { position } = await openStores();
    expect(position.getState().getBestFix()).toMatchObject({ lat: 42.3671 });
  });

  test("has no best fix once the last one is over 30 s old", async () => {
    const { clock, position } = await openStores();
    clock.shiftBy(MINUTE_MS);
    expect(position.getState().getBestFix()).toBeNull();
  });

  test("keeps an inaccurate fix for display only", async () => {
    const { clock, location, position } = await openStores();
    clock.shiftBy(MINUTE_MS);
    await location.setPosition({ ...SITE, accuracyM: 2000 });
    expect(position.getState().latestFix).toMatchObject(SITE);
    expect(position.getState().getBestFix()).toBeNull();
  });

  test("does not let a late batch replace the newest fix", async () => {
    const { clock, position } = await openStores();
    const { latestFix, addFixes } = position.getState();
    addFixes([{ ...SITE, accuracyM: 5, at: clock.getNow() - HOUR_MS }]);
    expect(position.getState().latestFix).toEqual(latestFix);
  });

  test("follows new fixes after the clock is set back", async () => {
    const { clock, location, position } = await openStores();
    clock.shiftBy(-HOUR_MS);
    await location.setPosition(SITE);
    expect(position.getState().latestFix).toMatchObject(SITE);
  });

  test("watches only while the app is in the foreground", async () => {
    const { appState, location } = await openStores();
    appState.setActive(false);
    expect(location.getWatcherCount()).toBe(0);
    appState.setActive(true);
    expect(location.getWatcherCount()).toBe(1);
  });

  test("watches for a dispatcher only on request", async () => {
    const { location, position } = await openStores("dispatcher");
    expect(location.getWatcherCount()).toBe(0);
    const releaseFixes = position.getState().requestFixes("high");
    expect(location.getWatcherCount()).toBe(1);
    releaseFixes();
    expect(location.getWatcherCount()).toBe(0);
  });

  test("discards its fixes when the permission is revoked", async () => {
    const { permissions, position, systemPermissions } = await openStores();
    systemPermissions.setStatus("foregroundLocation", "denied");
    await permissions.getState().refreshAccess();
    expect(position.getState()).toMatchObject({
      latestFix: null,
      recentFixes: [],
    });
  });

  test("stops watching when the session ends", async () => {
    const { closeScope, location } = await openStores();
    closeScope();
    expect(location.getWatcherCount()).toBe(0);
  });
});
