import { ROLES } from "@crewline/functions/domain/roles";

import Settings from "~/scenes/Settings";
import Sync from "~/scenes/Sync";

export default [
  {
    name: "Settings",
    component: Settings,
    roles: ROLES,
    titleKey: "settings.title",
    menu: { icon: "cog-outline" },
  },
  { name: "Sync", component: Sync, roles: ROLES, titleKey: "sync.title" },
];
