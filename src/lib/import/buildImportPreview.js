import findTaskErrors from "@crewline/functions/domain/tasks/findTaskErrors";

import groupBy from "~/lib/groupBy";
import { addDays, combineDateAndTime } from "~/lib/time";

import findAssignee from "./findAssignee";

/**
 * Returns one item per row of the file, in file order. An item's `state` is
 * "invalid", "duplicate" (of an earlier row), "imported" (before), "check" (it
 * has an unresolved assignee or pin) or "ready". The last two have
 * the `task` to create, which lacks the unresolved value.
 *
 * `answers` holds the user's choices by the text that they concern:
 * `assigneeIds` (a user id or null) and `pins` (`{ lat, lng }` or null).
 */
export default function buildImportPreview(
  { rows, errors, existingIds, matchesByAddress },
  users,
  answers,
) {
  const rowsById = groupBy(rows, (row) => row.id);
  const assigneesByText = new Map(
    [...new Set(rows.map((row) => row.assignee))].map((text) => [
      text,
      resolveAssignee(text, users, answers.assigneeIds),
    ]),
  );

  function buildItem(row) {
    const item = { rowNumber: row.rowNumber, title: row.title, row };
    const [firstRow] = rowsById.get(row.id);
    if (firstRow !== row) {
      return {
        ...item,
        state: "duplicate",
        firstRowNumber: firstRow.rowNumber,
      };
    }
    if (existingIds.has(row.id)) {
      return { ...item, state: "imported" };
    }
    const assignee = assigneesByText.get(row.assignee);
    const location = resolveLocation(
      row.address,
      matchesByAddress,
      answers.pins,
    );
    const task = buildTask(row, assignee.user, location.pin);
    // A start in the hour that a clock change skips moves forward, possibly past the end.
    const reason = findTaskErrors(task).plannedEnd;
    if (reason) {
      return { ...item, state: "invalid", errors: [{ reason, values: {} }] };
    }
    const state =
      assignee.isUnresolved || location.isUnresolved ? "check" : "ready";
    return { ...item, state, assignee, location, task };
  }

  const invalidItems = [...groupBy(errors, (error) => error.rowNumber)].map(
    ([rowNumber, rowErrors]) => ({
      rowNumber,
      title: rowErrors[0].values.title,
      state: "invalid",
      errors: rowErrors,
    }),
  );
  return [...rows.map(buildItem), ...invalidItems].sort(
    (a, b) => a.rowNumber - b.rowNumber,
  );
}

function resolveAssignee(text, users, assigneeIds) {
  if (text === null) {
    return { user: null, candidates: [], isUnresolved: false };
  }
  const { user, candidates } = findAssignee(text, users);
  return assigneeIds.has(text)
    ? {
        user: users.find(({ id }) => id === assigneeIds.get(text)) ?? null,
        candidates,
        isUnresolved: false,
      }
    : { user, candidates, isUnresolved: !user };
}

// A wrong pin misdirects navigation and flags the arrival, so only an exact match needs no confirmation.
function resolveLocation(address, matchesByAddress, pins) {
  const match = matchesByAddress.get(address) ?? null;
  if (pins.has(address)) {
    return { match, pin: pins.get(address), isUnresolved: false };
  }
  const pin = match?.isExact ? match : null;
  return { match, pin, isUnresolved: address !== null && !pin };
}

/** The pin of an item's `location`, or else its inexact match. A town's centre is never a site, so it gives null. */
export function getSuggestedPin({ pin, match }) {
  return pin ?? (match?.precision === "town" ? null : match);
}

function buildTask(row, assignee, pin) {
  const {
    id,
    title,
    description,
    address,
    date,
    startTime,
    endTime,
    contactName,
    contactPhone,
  } = row;
  const isOvernight =
    startTime !== null && endTime !== null && endTime < startTime;
  return {
    id,
    title,
    description,
    assigneeId: assignee?.id ?? null,
    subtype: pin ? "address" : "general",
    address,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    scheduledDate: date,
    plannedStart: startTime && combineDateAndTime(date, startTime),
    plannedEnd:
      endTime &&
      combineDateAndTime(isOvernight ? addDays(date, 1) : date, endTime),
    contactName,
    contactPhone,
  };
}
