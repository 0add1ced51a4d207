import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";

// A pin is `{ id, type, lat, lng, title, subtitle, icon, tone }` and the `task` or `point` that it shows.

export function getTaskPinId(taskId) {
  return `task-${taskId}`;
}

/** `number` is the task's position in today's list, and undefined on another day. */
export function toTaskPin(task, number) {
  return {
    id: getTaskPinId(task.id),
    type: "task",
    lat: task.lat,
    lng: task.lng,
    title: task.title,
    subtitle: task.address,
    icon: "clipboard-text-outline",
    tone: TASK_STATUS_APPEARANCE[task.status].tone,
    number,
    task,
  };
}

export function toPointPin(point) {
  return {
    id: `point-${point.id}`,
    type: "point",
    lat: point.lat,
    lng: point.lng,
    title: point.label,
    subtitle: point.note,
    icon: "star",
    tone: "violet",
    point,
  };
}

export function toAddressPin({ lat, lng, label }) {
  return {
    id: `address-${label}-${lat}-${lng}`,
    type: "address",
    lat,
    lng,
    title: label,
    icon: "map-marker",
    tone: "primary",
  };
}
