import { MINUTE_MS } from "~/lib/time";
import NetworkError from "~/network/NetworkError";

import createFakeAdapters from "../../dev/fakes/createFakeAdapters";
import createConnection from "./createConnection";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startOutage({ isActive = true } = {}) {
  const adapters = createFakeAdapters();
  adapters.appState.setActive(isActive);
  const network = {
    restartListeners: jest.fn(),
    readDocument: jest
      .fn()
      .mockRejectedValue(new NetworkError("unreachable", "no answer")),
  };
  const connection = createConnection({ adapters, network, probePath: "a/b" });
  connection.reportUnreachable();
  return { connection, network };
}

async function countProbesInOneMinute(network) {
  network.readDocument.mockClear();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return network.readDocument.mock.calls.length;
}

test("is online within 2 s of the end of a short outage", async () => {
  const { connection, network } = startOutage();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  network.readDocument.mockResolvedValue(null);

  await jest.advanceTimersByTimeAsync(2000);
  expect(connection.isOnline()).toBe(true);
});

test("probes at most 8 times a minute in a long outage", async () => {
  const { network } = startOutage();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(await countProbesInOneMinute(network)).toBeLessThanOrEqual(8);
});

test("probes at most 8 times a minute in the background", async () => {
  const { network } = startOutage({ isActive: false });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await countProbesInOneMinute(network)).toBeLessThanOrEqual(8);
});
