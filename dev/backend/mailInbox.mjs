import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import sendJson from "./sendJson.mjs";

/**
 * Returns an SMTP server that keeps every message in memory, and the handler
 * of `/mail`: GET lists the messages, PUT and DELETE with `?refuse=ADDRESS`
 * start and stop refusing a recipient.
 */
export default function createMailInbox({ onMail }) {
  const messages = [];
  const refusedAddresses = new Set();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(
        refusedAddresses.has(address)
          ? new Error(`recipient ${address} is refused`)
          : null,
      );
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        const to = envelope.rcptTo[0].address;
        const message = { to, subject, text, at: Date.now() };
        messages.push(message);
        onMail?.(message);
        callback();
      }, callback);
    },
  });

  function handleMailRequest(request, response, url) {
    const address = url.searchParams.get("refuse");
    if (request.method === "PUT") {
      refusedAddresses.add(address);
    } else if (request.method === "DELETE") {
      refusedAddresses.delete(address);
    }
    sendJson(response, 200, messages);
  }

  return { smtpServer, handleMailRequest };
}
