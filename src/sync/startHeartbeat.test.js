import pingServer from "~/network/pingServer";

import startHeartbeat from "./startHeartbeat";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startFixture({
  outcome = "answered",
  isActive = true,
  isOnline = true,
}) {
  const network = { pingServer: jest.fn(async () => outcome) };
  const connection = {
    isOnline: () => isOnline,
    reportUnreachable: jest.fn(),
    verifyConnection: jest.fn(),
  };
  const appState = { isActive: () => isActive };
  const stopHeartbeat = startHeartbeat({ appState, network, connection });
  return { ...network, ...connection, stopHeartbeat };
}

test("reads no document while the server answers", async () => {
  const { pingServer, verifyConnection } = startFixture({});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(pingServer).toHaveBeenCalledTimes(15);
  expect(verifyConnection).not.toHaveBeenCalled();
});

test("reports a network that never answers within 15 s", async () => {
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementationOnce(
      (url, { signal }) =>
        new Promise((resolve, reject) =>
          signal.addEventListener("abort", reject),
        ),
    );
  const fixture = startFixture({});
  fixture.pingServer.mockImplementationOnce(() => pingServer({}));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(fixture.reportUnreachable).toHaveBeenCalledTimes(1);
});

test("verifies the connection after an error", async () => {
  const fixture = startFixture({ outcome: "error" });
  await jest.advanceTimersByTimeAsync(4000);
  expect(fixture.verifyConnection).toHaveBeenCalledTimes(1);
  expect(fixture.reportUnreachable).not.toHaveBeenCalled();
});

test.each([
  ["in the background", { isActive: false }],
  ["while offline", { isOnline: false }],
])("sends nothing %s", async (_description, options) => {
  const { pingServer } = startFixture(options);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(pingServer).not.toHaveBeenCalled();
});

test("sends nothing after it was stopped", async () => {
  const { pingServer, stopHeartbeat } = startFixture({});
  stopHeartbeat();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(pingServer).not.toHaveBeenCalled();
});
