import {
  CODE_SCHEMA,
  EMAIL_SCHEMA,
  INVITATION_SCHEMA,
  ROLE_SCHEMA,
  USER_UPDATE_SCHEMA,
} from "../../domain/accounts/accountSchemas.js";
import { ADMIN_ROLES } from "../../domain/roles.js";
import { createObjectSchema, ID_SCHEMA } from "../../domain/schemaParts.js";
import defineCallable from "../callable/defineCallable.js";
import defineQueuedCallable from "../callable/defineQueuedCallable.js";
import { inviteUser, resendInvitation } from "./invitations.js";
import requestSignInCode from "./requestSignInCode.js";
import setUserActive from "./setUserActive.js";
import setUserRole from "./setUserRole.js";
import updateUser from "./updateUser.js";
import verifySignInCode from "./verifySignInCode.js";

export default function createAccountFunctions(dependencies) {
  const { secrets } = dependencies;

  return {
    requestSignInCode: defineCallable(dependencies, {
      isPublic: true,
      options: { secrets: [...secrets.signInCodeKey, ...secrets.mailer] },
      schema: createObjectSchema({ email: EMAIL_SCHEMA }),
      handleRequest: requestSignInCode,
    }),
    verifySignInCode: defineCallable(dependencies, {
      isPublic: true,
      options: { secrets: secrets.signInCodeKey },
      schema: createObjectSchema({ email: EMAIL_SCHEMA, code: CODE_SCHEMA }),
      handleRequest: verifySignInCode,
    }),
    inviteUser: defineCallable(dependencies, {
      roles: ADMIN_ROLES,
      options: { secrets: secrets.mailer },
      schema: INVITATION_SCHEMA,
      handleRequest: inviteUser,
    }),
    resendInvitation: defineCallable(dependencies, {
      roles: ADMIN_ROLES,
      options: { secrets: secrets.mailer },
      schema: createObjectSchema({ userId: ID_SCHEMA }),
      handleRequest: resendInvitation,
    }),
    setUserRole: defineCallable(dependencies, {
      roles: ADMIN_ROLES,
      schema: createObjectSchema({ userId: ID_SCHEMA, role: ROLE_SCHEMA }),
      handleRequest: setUserRole,
    }),
    setUserActive: defineCallable(dependencies, {
      roles: ADMIN_ROLES,
      schema: createObjectSchema({
        userId: ID_SCHEMA,
        active: { type: "boolean" },
      }),
      handleRequest: setUserActive,
    }),
    updateUser: defineQueuedCallable(dependencies, {
      roles: ADMIN_ROLES,
      schema: USER_UPDATE_SCHEMA,
      handleRequest: updateUser,
    }),
  };
}
