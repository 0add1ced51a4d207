import { once } from "node:events";
import { createServer } from "node:http";
import { promisify } from "node:util";

import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import createBucket from "./bucket.mjs";
import createMailInbox from "./mailInbox.mjs";
import createPushInbox from "./pushInbox.mjs";
import sendJson from "./sendJson.mjs";

const CORS_HEADERS = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Methods", "*"],
  ["Access-Control-Allow-Headers", "*"],
]);

/**
 * Starts the services that the emulators lack: an SMTP server, and an HTTP
 * server on `host` for the mail inbox, the push inbox and the bucket.
 * `onMail` receives each message as `{ to, subject, text, at }`.
 */
export default async function startDevBackend({
  host = LOOPBACK_HOST,
  onMail,
} = {}) {
  const { smtpServer, handleMailRequest } = createMailInbox({ onMail });
  const bucket = createBucket();
  const handlersByRoot = new Map([
    ...bucket.handlersByRoot,
    ["mail", handleMailRequest],
    ["pushes", createPushInbox()],
  ]);
  const httpServer = createServer((request, response) =>
    routeRequest(handlersByRoot, request, response),
  );

  await once(httpServer.listen(PORTS.backend, host), "listening");
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), "listening");

  return {
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await promisify(smtpServer.close).call(smtpServer);
      bucket.removeFiles();
    },
  };
}

/** Passes the request to the handler named by the first segment of its path. */
async function routeRequest(handlersByRoot, request, response) {
  const url = new URL(request.url, `http://${request.headers.host}`);
  const handleRequest = handlersByRoot.get(url.pathname.split("/")[1]);
  response.setHeaders(CORS_HEADERS);

  if (request.method === "OPTIONS") {
    response.writeHead(204).end();
  } else if (!handleRequest) {
    sendJson(response, 404, { error: `no handler for ${url.pathname}` });
  } else {
    try {
      await handleRequest(request, response, url);
    } catch (error) {
      console.error(`${request.method} ${url.pathname} failed:`, error);
      response.destroy();
    }
  }
}
