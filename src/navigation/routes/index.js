import admin from "./admin";
import board from "./board";
import chat from "./chat";
import field from "./field";
import forms from "./forms";
import reports from "./reports";
import settings from "./settings";
import tasks from "./tasks";
import tracks from "./tracks";

const ROUTES = [
  ...tasks,
  ...forms,
  ...board,
  ...field,
  ...tracks,
  ...chat,
  ...reports,
  ...admin,
  ...settings,
];

// The first route that a role has is its home.
const MENU_SECTIONS = [
  ["Tasks", "Board", "Map", "Tracks", "Inbox", "Status", "DayReport"],
  ["Import", "Export", "Admin"],
  ["Settings"],
];

/** A route is `{ name, component, roles, titleKey, options, menu: { icon, roles, Accessory } }`. */
export function getRoutes(role) {
  return ROUTES.filter(({ roles }) => roles.includes(role));
}

/** The side menu's routes for `role`, in sections. */
export function getMenuSections(role) {
  const menuRoutes = getRoutes(role).filter(
    ({ menu }) => menu && (menu.roles?.includes(role) ?? true),
  );
  return MENU_SECTIONS.map((names) =>
    names.flatMap((name) => menuRoutes.filter((route) => route.name === name)),
  ).filter((section) => section.length > 0);
}
