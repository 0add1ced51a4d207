import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";
import { EDITABLE_FIELDS } from "@crewline/functions/domain/tasks/schema";

import i18n from "~/i18n";

import describeEntry from "./describeEntry";

const describeFields = (fields) =>
  describeEntry(buildHistoryEntry(fields), i18n.t);

test.each([
  [{ event: "status", toStatus: "en_route" }, "En route"],
  [{ event: "nfc", nfcMatch: false }, "Wrong tag scanned"],
  [{ event: "form" }, "Form submitted"],
  [{ event: "note", problemKind: "noAccess" }, "Problem: No access"],
  [{ event: "created", assigneeName: "Tom Berg" }, "Created for Tom Berg"],
  [{ event: "reassigned" }, "Unassigned"],
  [
    { event: "edited", changedFields: ["title", "lat", "lng"] },
    "Edited: title, pin",
  ],
  [{ event: "waived" }, "Scan waived"],
])("titles %j as '%s'", (fields, expectedTitle) => {
  expect(describeFields(fields).title).toBe(expectedTitle);
});

test("has a name for every field that an edit can record", () => {
  const changedFields = EDITABLE_FIELDS.filter((name) => name !== "assigneeId");
  expect(
    describeFields({ event: "edited", changedFields }).title,
  ).not.toContain("taskDetail");
});

describe("an entry with a fix", () => {
  const entry = buildHistoryEntry({
    event: "form",
    lat: 42.3671,
    lng: -71.1058,
    accuracyM: 7.6,
  });

  test.each([
    [42.3672, "on site"],
    [42.3851, "2 km from the address"],
  ])("is described for a pin at latitude %f as '%s'", (lat, expectedFix) => {
    const { fix } = describeEntry(entry, i18n.t, {
      pin: { lat, lng: entry.lng },
      formatDistanceKm: (distanceM) => `${Math.round(distanceM / 1000)} km`,
    });
    expect(fix).toBe(expectedFix);
  });

  test("gives its accuracy when the task has no pin", () => {
    expect(describeEntry(entry, i18n.t).fix).toMatch(/^location ±8\sm$/);
  });
});

test("says 'location unavailable' for field work without a fix", () => {
  expect(describeFields({ event: "status", toStatus: "done" }).fix).toBe(
    "location unavailable",
  );
});

test("gives no fix for a dispatcher's cancellation", () => {
  expect(
    describeFields({ event: "status", toStatus: "cancelled" }).fix,
  ).toBeNull();
});
