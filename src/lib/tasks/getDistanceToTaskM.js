import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { getDistance } from "geolib";

import { hasPin } from "./dayRules";

// Distances are shown in tenths of a kilometre, so smaller moves need no new render.
const PRECISION_M = 100;

/** The straight line from `position` to an open task's pin, or null. */
export default function getDistanceToTaskM(task, position) {
  return position && hasPin(task) && isTaskOpen(task)
    ? getDistance(position, { lat: task.lat, lng: task.lng }, PRECISION_M)
    : null;
}
