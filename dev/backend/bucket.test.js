import { once } from "node:events";
import { createServer } from "node:http";

import { LOOPBACK_HOST } from "../ports.mjs";
import createBucket from "./bucket.mjs";
import getLocalBucket from "./bucketClient.mjs";

const URL_LIFETIME_MS = 60_000;

let server, localBucket, file, clockOffsetMs;

beforeEach(async () => {
  clockOffsetMs = 0;
  server = createServer();
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  const { port } = server.address();
  localBucket = createBucket({
    getNowMs: () => Date.now() + clockOffsetMs,
  });
  const handlersByRoot = new Map(localBucket.handlersByRoot);
  server.on("request", (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    handlersByRoot.get(url.pathname.split("/")[1])(request, response, url);
  });
  file = (await getLocalBucket(port)).file("companies/c/attachments/a");
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  localBucket.removeFiles();
});

async function signUrl(action, extensionHeaders) {
  const [url] = await file.getSignedUrl({
    version: "v4",
    action,
    expires: Date.now() + URL_LIFETIME_MS,
    extensionHeaders,
  });
  return url;
}

async function putContent(body, signedHeaders, headers = signedHeaders) {
  const url = await signUrl("write", signedHeaders);
  return (await fetch(url, { method: "PUT", headers, body })).status;
}

test("returns the stored content to a signed read", async () => {
  await putContent("0123456789");
  const response = await fetch(await signUrl("read"));
  expect(await response.text()).toBe("0123456789");
});

test.each([
  ["bytes=2-4", 206, "234"],
  ["bytes=7-", 206, "789"],
  ["bytes=-2", 206, "89"],
  ["bytes=10-", 416, ""],
])("answers Range %s with %i", async (range, expectedStatus, expectedText) => {
  await putContent("0123456789");
  const response = await fetch(await signUrl("read"), { headers: { range } });
  expect([response.status, await response.text()]).toEqual([
    expectedStatus,
    expectedText,
  ]);
});

test("refuses an unsigned read", async () => {
  await putContent("content");
  const [url] = (await signUrl("read")).split("?");
  expect((await fetch(url)).status).toBe(403);
});

test("refuses a write through a read URL", async () => {
  const response = await fetch(await signUrl("read"), { method: "PUT" });
  expect(response.status).toBe(403);
});

test("refuses a request whose signed header was changed", async () => {
  const status = await putContent(
    "12345",
    { "x-goog-content-length-range": "4,4" },
    { "x-goog-content-length-range": "5,5" },
  );
  expect(status).toBe(403);
});

test("refuses an expired URL", async () => {
  clockOffsetMs = 2 * URL_LIFETIME_MS;
  expect(await putContent("content")).toBe(400);
});

test.each(["123", "12345"])(
  "stores nothing of %s under length 4",
  async (body) => {
    await putContent(body, { "x-goog-content-length-range": "4,4" });
    expect(await file.exists()).toEqual([false]);
  },
);

test("refuses a second create-only write", async () => {
  const headers = { "x-goog-if-generation-match": "0" };
  await putContent("first", headers);
  expect(await putContent("second", headers)).toBe(412);
});
