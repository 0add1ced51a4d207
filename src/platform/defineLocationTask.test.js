import { defineTask } from "expo-task-manager";

import defineLocationTask from "./defineLocationTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function runTask(event, handleFixes) {
  defineLocationTask(handleFixes);
  return defineTask.mock.lastCall[1](event);
}

const buildEvent = (coords, mocked) => ({
  data: {
    locations: [
      {
        timestamp: 1000.4,
        mocked,
        coords: { latitude: 42, longitude: -71, ...coords },
      },
    ],
  },
});

test("passes normalized fixes to the handler", async () => {
  const handleFixes = jest.fn();
  await runTask(buildEvent({ accuracy: 5, speed: 0 }, true), handleFixes);
  expect(handleFixes).toHaveBeenCalledWith([
    { at: 1000, lat: 42, lng: -71, accuracyM: 5, speedMps: 0, isMocked: true },
  ]);
});

test.each([-1, null])(
  "reports an accuracy and speed of %s as null",
  async (value) => {
    const handleFixes = jest.fn();
    await runTask(buildEvent({ accuracy: value, speed: value }), handleFixes);
    expect(handleFixes.mock.lastCall[0]).toMatchObject([
      { accuracyM: null, speedMps: null },
    ]);
  },
);

test("ignores an error event without data", async () => {
  const handleFixes = jest.fn();
  await runTask(
    { data: null, error: { message: "kCLErrorLocationUnknown" } },
    handleFixes,
  );
  expect(handleFixes).not.toHaveBeenCalled();
});

test("settles with the handler, so that the OS waits for it", async () => {
  const handleFixes = () => Promise.reject(new Error("disk is full"));
  await expect(runTask(buildEvent({}), handleFixes)).rejects.toThrow(
    "disk is full",
  );
});
