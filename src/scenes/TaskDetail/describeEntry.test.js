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

test("gives the fix with its accuracy", () => {
  const { fix } = describeFields({
    event: "form",
    lat: 42.3671,
    lng: -71.1058,
    accuracyM: 7.6,
  });
  expect(fix).toMatch(/^42\.36710,\s-71\.10580 ±8\sm$/);
});

test("gives only the accuracy in the reader's own entry", () => {
  const entry = buildHistoryEntry({
    event: "form",
    lat: 42.3671,
    lng: -71.1058,
    accuracyM: 7.6,
  });
  expect(describeEntry(entry, i18n.t, { isOwn: true }).fix).toMatch(
    /^location ±8\sm$/,
  );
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
