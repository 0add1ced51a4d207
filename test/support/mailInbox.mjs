import { randomUUID } from "node:crypto";

import { LOOPBACK_HOST, PORTS } from "../../dev/ports.mjs";

const MAIL_URL = `http://${LOOPBACK_HOST}:${PORTS.backend}/mail`;

export function createEmail() {
  return `${randomUUID()}@crewline.example`;
}

/** Lists the messages that the local SMTP server received for `email`. */
export async function listMail(email) {
  const messages = await (await fetch(MAIL_URL)).json();
  return messages.filter(({ to }) => to === email);
}

/** Resolves to the code in the newest message for `email`. */
export async function readCode(email) {
  return (await listMail(email)).at(-1).subject.match(/^\d{6}/)[0];
}

/** Makes the SMTP server refuse `email`, and resolves to a function that undoes it. */
export async function refuseMail(email) {
  const url = `${MAIL_URL}?refuse=${encodeURIComponent(email)}`;
  await fetch(url, { method: "PUT" });
  return () => fetch(url, { method: "DELETE" });
}

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}
