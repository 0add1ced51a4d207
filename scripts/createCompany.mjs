import { isSupportedCountry } from "libphonenumber-js";

import {
  EMAIL_SCHEMA,
  NAME_SCHEMA,
} from "../functions/domain/accounts/accountSchemas.js";
import {
  DEFAULT_STATUSES,
  toStatusFields,
} from "../functions/domain/company/statuses.js";
import createMember from "../functions/src/accounts/createMember.js";
import {
  createOptionError,
  parseSeatLimit,
  runOperatorCommand,
} from "./operatorCommand.mjs";

const USAGE = `Creates a company and its first admin.

npm run company:create -- --project PROJECT_ID --name "Northside Service" \\
  --country DE --time-zone Europe/Berlin --seats 25 \\
  --admin-name "Ada Berg" --admin-email ada@northside.example`;

const OPTION_NAMES = [
  "name",
  "country",
  "time-zone",
  "seats",
  "admin-name",
  "admin-email",
];

function parseName(optionName, text) {
  const { maxLength } = NAME_SCHEMA;
  if (text.trim().length > maxLength) {
    throw createOptionError(
      optionName,
      text,
      `at most ${maxLength} characters`,
    );
  }
  return text.trim();
}

function parseEmail(text) {
  const { maxLength, pattern } = EMAIL_SCHEMA;
  if (text.length > maxLength || !new RegExp(pattern).test(text)) {
    throw createOptionError("admin-email", text, "an e-mail address");
  }
  return text;
}

function parseCountryCode(text) {
  const countryCode = text.trim().toUpperCase();
  if (!isSupportedCountry(countryCode)) {
    throw createOptionError("country", text, "an ISO 3166-1 code such as GB");
  }
  return countryCode;
}

function parseTimeZone(text) {
  try {
    const format = new Intl.DateTimeFormat("en", { timeZone: text.trim() });
    return format.resolvedOptions().timeZone;
  } catch {
    throw createOptionError(
      "time-zone",
      text,
      "an IANA name such as Europe/Berlin",
    );
  }
}

async function createCompany(firestore, values) {
  const fields = {
    name: parseName("name", values.name),
    countryCode: parseCountryCode(values.country),
    timeZone: parseTimeZone(values["time-zone"]),
    seatLimit: parseSeatLimit(values.seats),
    ...toStatusFields(DEFAULT_STATUSES),
    dispatchPhone: null,
    active: true,
    createdAt: Date.now(),
  };
  const member = {
    name: parseName("admin-name", values["admin-name"]),
    email: parseEmail(values["admin-email"]),
    phone: null,
    role: "admin",
  };
  const companyRef = firestore.collection("companies").doc();
  const company = { ...fields, id: companyRef.id };

  const admin = await firestore.runTransaction(async (transaction) => {
    const user = await createMember(
      { firestore, transaction, company },
      member,
    );
    transaction.create(companyRef, fields);
    return user;
  });
  return `Created ${company.name} with id ${company.id}
No e-mail was sent. Ask ${admin.name} to open Crewline, enter ${admin.email} and tap "E-mail me a one-time code".`;
}

await runOperatorCommand({
  usage: USAGE,
  options: Object.fromEntries(
    OPTION_NAMES.map((name) => [name, { type: "string" }]),
  ),
  requiredNames: OPTION_NAMES,
  execute: createCompany,
});
