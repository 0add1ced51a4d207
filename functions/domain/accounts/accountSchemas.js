import { ROLES } from "../roles.js";
import { allowNull, createObjectSchema, ID_SCHEMA } from "../schemaParts.js";
import { CODE_LENGTH } from "./signInCode.js";

export const MIN_PASSWORD_LENGTH = 8;

export const EMAIL_SCHEMA = {
  type: "string",
  maxLength: 254,
  pattern:
    "^\\s*[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+\\s*$",
};
export const NAME_SCHEMA = { type: "string", maxLength: 80, pattern: "\\S" };
export const PHONE_SCHEMA = allowNull({ type: "string", maxLength: 40 });
export const ROLE_SCHEMA = { type: "string", enum: ROLES };
export const CODE_SCHEMA = { type: "string", pattern: `^\\d{${CODE_LENGTH}}$` };
export const NEW_PASSWORD_SCHEMA = {
  type: "string",
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: 128,
};

export const INVITATION_SCHEMA = createObjectSchema(
  {
    email: EMAIL_SCHEMA,
    name: NAME_SCHEMA,
    role: ROLE_SCHEMA,
    phone: PHONE_SCHEMA,
  },
  ["email", "name", "role"],
);

export const USER_UPDATE_SCHEMA = createObjectSchema({
  userId: ID_SCHEMA,
  changes: {
    ...createObjectSchema({ name: NAME_SCHEMA, phone: PHONE_SCHEMA }, []),
    minProperties: 1,
  },
});
