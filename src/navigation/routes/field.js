import { ROLES } from "@crewline/functions/domain/roles";

import MapScene from "~/scenes/Map";
import Status from "~/scenes/Status";

export default [
  {
    name: "Map",
    component: MapScene,
    roles: ROLES,
    titleKey: "map.title",
    getId: ({ params }) => params?.taskId,
    menu: { icon: "map-outline", roles: ["employee"] },
  },
  {
    name: "Status",
    component: Status,
    roles: ["employee"],
    titleKey: "status.title",
    menu: { icon: "account-clock-outline" },
  },
];
