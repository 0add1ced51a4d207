import { randomUUID } from "node:crypto";

import { LOOPBACK_HOST, PORTS } from "../../dev/ports.mjs";
import waitUntil from "./waitUntil";

const MAIL_URL = `http://${LOOPBACK_HOST}:${PORTS.backend}/mail`;

export function createEmail() {
  return `${randomUUID()}@crewline.example`;
}

/** Lists the messages that the local SMTP server received for `email`. */
export async function listMail(email) {
  const messages = await (await fetch(MAIL_URL)).json();
  return messages.filter(({ to }) => to === email);
}

/** Resolves to the newest sign-in code, once `email` has received `count` of them. */
export function waitForCode(email, { count = 1 } = {}) {
  return waitUntil(async () => {
    const codes = (await listMail(email)).flatMap(
      ({ subject }) => subject.match(/^\d{6}/) ?? [],
    );
    return codes.length >= count && codes.at(-1);
  });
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
