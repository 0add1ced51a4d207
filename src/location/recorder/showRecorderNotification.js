import i18n from "~/i18n";

/** `name` is a key of `tracks.notifications`. Each notification replaces the recorder's previous one. */
export default function showRecorderNotification(notifications, name) {
  return notifications.showNotification({
    id: "recording",
    title: i18n.t(`tracks.notifications.${name}.title`),
    body: i18n.t(`tracks.notifications.${name}.body`),
    data: { type: "recording" },
    priority: "normal",
  });
}
