import { ADMIN_ROLES } from "@crewline/functions/domain/roles";

import AdminCompany from "~/scenes/AdminCompany";
import AdminHome from "~/scenes/AdminHome";
import AdminInvite from "~/scenes/AdminInvite";
import AdminStatuses from "~/scenes/AdminStatuses";
import AdminTag from "~/scenes/AdminTag";
import AdminTags from "~/scenes/AdminTags";
import AdminTemplate from "~/scenes/AdminTemplate";
import AdminTemplatePreview from "~/scenes/AdminTemplatePreview";
import AdminTemplates from "~/scenes/AdminTemplates";
import AdminUser from "~/scenes/AdminUser";
import AdminUsers from "~/scenes/AdminUsers";

const EDITOR_OPTIONS = { isDismissable: true };

export default [
  {
    name: "Admin",
    component: AdminHome,
    titleKey: "admin.title",
    menu: { icon: "shield-account-outline" },
  },
  { name: "AdminUsers", component: AdminUsers, titleKey: "admin.users.title" },
  { name: "AdminUser", component: AdminUser, titleKey: "admin.user.title" },
  {
    name: "AdminInvite",
    component: AdminInvite,
    titleKey: "admin.invite.title",
    options: EDITOR_OPTIONS,
  },
  {
    name: "AdminStatuses",
    component: AdminStatuses,
    titleKey: "admin.statuses.title",
  },
  {
    name: "AdminCompany",
    component: AdminCompany,
    titleKey: "admin.company.title",
  },
  {
    name: "AdminTemplates",
    component: AdminTemplates,
    titleKey: "admin.templates.title",
  },
  {
    name: "AdminTemplate",
    component: AdminTemplate,
    titleKey: "admin.template.editTitle",
    options: EDITOR_OPTIONS,
  },
  {
    name: "AdminTemplatePreview",
    component: AdminTemplatePreview,
    titleKey: "admin.template.preview",
  },
  { name: "AdminTags", component: AdminTags, titleKey: "admin.tags.title" },
  {
    name: "AdminTag",
    component: AdminTag,
    titleKey: "admin.tag.editTitle",
    options: EDITOR_OPTIONS,
  },
].map((route) => ({ ...route, roles: ADMIN_ROLES }));
