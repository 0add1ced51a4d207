import { ROLES } from "@crewline/functions/domain/roles";

import FormFill from "~/scenes/FormFill";
import MediaViewer from "~/scenes/MediaViewer";

const FULL_SCREEN_OPTIONS = {
  isDismissable: true,
  animation: "slide_from_bottom",
};

export default [
  {
    name: "FormFill",
    component: FormFill,
    roles: ROLES,
    titleKey: "forms.title",
    options: FULL_SCREEN_OPTIONS,
    getId: ({ params }) => params.taskId,
  },
  {
    name: "MediaViewer",
    component: MediaViewer,
    roles: ROLES,
    titleKey: "attachments.kind.photo",
    options: FULL_SCREEN_OPTIONS,
  },
];
