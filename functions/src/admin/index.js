import {
  COMPANY_UPDATE_SCHEMA,
  FORM_TEMPLATE_SCHEMA,
  NFC_TAG_SCHEMA,
} from "../../domain/company/companySchemas.js";
import { ADMIN_ROLES } from "../../domain/roles.js";
import defineQueuedCallable from "../callable/defineQueuedCallable.js";
import saveFormTemplate from "./saveFormTemplate.js";
import saveNfcTag from "./saveNfcTag.js";
import updateCompany from "./updateCompany.js";

export default function createAdminFunctions(dependencies) {
  const defineAdminCallable = (schema, handleRequest) =>
    defineQueuedCallable(dependencies, {
      roles: ADMIN_ROLES,
      schema,
      handleRequest,
    });

  return {
    updateCompany: defineAdminCallable(COMPANY_UPDATE_SCHEMA, updateCompany),
    saveFormTemplate: defineAdminCallable(
      FORM_TEMPLATE_SCHEMA,
      saveFormTemplate,
    ),
    saveNfcTag: defineAdminCallable(NFC_TAG_SCHEMA, saveNfcTag),
  };
}
