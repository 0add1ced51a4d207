import { DISPATCH_ROLES } from "@crewline/functions/domain/roles";

import Board from "~/scenes/Board";
import Employee from "~/scenes/Employee";
import TaskEditor from "~/scenes/TaskEditor";

export default [
  {
    name: "Board",
    component: Board,
    roles: DISPATCH_ROLES,
    titleKey: "board.title",
    menu: { icon: "view-dashboard-outline" },
  },
  {
    name: "Employee",
    component: Employee,
    roles: DISPATCH_ROLES,
    titleKey: "board.employee.title",
  },
  {
    name: "TaskEditor",
    component: TaskEditor,
    roles: DISPATCH_ROLES,
    titleKey: "editor.newTitle",
    options: { isDismissable: true, animation: "slide_from_bottom" },
  },
];
