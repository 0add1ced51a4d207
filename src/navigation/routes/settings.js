import { ROLES } from "@crewline/functions/domain/roles";

import Settings from "~/scenes/Settings";

export default [
  {
    name: "Settings",
    component: Settings,
    roles: ROLES,
    titleKey: "settings.title",
    menu: { icon: "cog-outline" },
  },
];
