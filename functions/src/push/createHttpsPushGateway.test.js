import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import createHttpsPushGateway from "./createHttpsPushGateway.js";

const PUSH = {
  to: "token",
  title: "Urgent · Dana",
  body: 'Say "hi" 🙂',
  priority: "high",
  data: { type: "message" },
};

let server;
let requests;

/** `statusCode` null leaves the request unanswered. */
async function createGateway(statusCode, options) {
  requests = [];
  server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await json(request) });
    if (statusCode) response.writeHead(statusCode, { location: "/x" }).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}/send`;
  return createHttpsPushGateway(() => ({ url, secret: "secret" }), options);
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test("posts the push as JSON with the bearer secret", async () => {
  await (await createGateway(200)).send(PUSH);

  expect(requests).toMatchObject([
    {
      method: "POST",
      headers: {
        authorization: "Bearer secret",
        "content-type": "application/json",
      },
      body: PUSH,
    },
  ]);
});

test("rejects on an error status", async () => {
  const gateway = await createGateway(503);

  await expect(gateway.send(PUSH)).rejects.toThrow("status 503");
});

test("reports status 410 as an expired token", async () => {
  const gateway = await createGateway(410);

  expect(await gateway.send(PUSH)).toEqual({ isTokenExpired: true });
});

test("does not follow a redirect", async () => {
  const gateway = await createGateway(307);

  await expect(gateway.send(PUSH)).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test("rejects when no answer comes within timeoutMs", async () => {
  const gateway = await createGateway(null, { timeoutMs: 50 });

  await expect(gateway.send(PUSH)).rejects.toMatchObject({
    name: "TimeoutError",
  });
});

test("refuses plain HTTP to any host but 127.0.0.1", async () => {
  await createGateway(200);
  const url = `http://localhost:${server.address().port}/send`;
  const gateway = createHttpsPushGateway(() => ({ url, secret: "secret" }));

  await expect(gateway.send(PUSH)).rejects.toThrow("not https:");
  expect(requests).toEqual([]);
});

test("reports a token as deliverable when it has a URL", async () => {
  const gateway = await createGateway(200);

  expect(await gateway.register("token")).toEqual({ isDeliverable: true });
});

test("reports a token as undeliverable without a URL", async () => {
  const gateway = createHttpsPushGateway(() => ({ url: "", secret: "" }));

  expect(await gateway.register("token")).toEqual({ isDeliverable: false });
});
