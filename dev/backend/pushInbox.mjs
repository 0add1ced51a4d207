import { json } from "node:stream/consumers";

import sendJson from "./sendJson.mjs";

/** Returns the handler of `/pushes`: POST records a push, GET lists them. */
export default function createPushInbox() {
  const pushes = [];

  return async function handlePushRequest(request, response) {
    if (request.method === "POST") {
      const { to, title, body, priority, data } = await json(request);
      pushes.push({ to, title, body, priority, data, at: Date.now() });
      sendJson(response, 200, {});
    } else {
      sendJson(response, 200, pushes);
    }
  };
}
