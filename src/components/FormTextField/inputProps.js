import {
  EMAIL_SCHEMA,
  NAME_SCHEMA,
  PHONE_SCHEMA,
} from "@crewline/functions/domain/accounts/accountSchemas";

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: EMAIL_SCHEMA.maxLength,
};
export const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  maxLength: NAME_SCHEMA.maxLength,
};
export const PHONE_INPUT_PROPS = {
  inputMode: "tel",
  maxLength: PHONE_SCHEMA.maxLength,
};
