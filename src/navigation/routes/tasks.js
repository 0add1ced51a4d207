import { ROLES } from "@crewline/functions/domain/roles";

import TaskDetail from "~/scenes/TaskDetail";
import Tasks from "~/scenes/Tasks";
import MenuCount from "~/scenes/Tasks/MenuCount";

export default [
  {
    name: "Tasks",
    component: Tasks,
    roles: ["employee"],
    titleKey: "tasks.title",
    menu: { icon: "clipboard-check-outline", Accessory: MenuCount },
  },
  {
    name: "TaskDetail",
    component: TaskDetail,
    roles: ROLES,
    titleKey: "taskDetail.title",
    getId: ({ params }) => params.taskId,
  },
];
