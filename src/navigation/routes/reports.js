import { DISPATCH_ROLES } from "@crewline/functions/domain/roles";

import DayReport from "~/scenes/DayReport";
import Export from "~/scenes/Export";
import Import from "~/scenes/Import";

export default [
  {
    name: "DayReport",
    component: DayReport,
    roles: ["employee"],
    titleKey: "report.title",
    menu: { icon: "chart-box-outline" },
  },
  {
    name: "Import",
    component: Import,
    roles: DISPATCH_ROLES,
    titleKey: "import.title",
    menu: { icon: "file-upload-outline" },
  },
  {
    name: "Export",
    component: Export,
    roles: DISPATCH_ROLES,
    titleKey: "export.title",
    menu: { icon: "file-download-outline" },
  },
];
