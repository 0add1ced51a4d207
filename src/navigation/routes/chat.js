import { getThreadId } from "@crewline/functions/domain/chat/threads";
import { ROLES } from "@crewline/functions/domain/roles";

import Inbox from "~/scenes/Inbox";
import MenuBadge from "~/scenes/Inbox/MenuBadge";
import Thread from "~/scenes/Thread";

export default [
  {
    name: "Inbox",
    component: Inbox,
    roles: ROLES,
    titleKey: "chat.title",
    menu: { icon: "message-text-outline", Accessory: MenuBadge },
  },
  {
    name: "Thread",
    component: Thread,
    roles: ROLES,
    titleKey: "chat.title",
    getId: ({ params }) => getThreadId(params),
  },
];
