import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import sendJson from "./sendJson.mjs";

/** Returns the request handlers of an object store whose contents are streamed to `directory`. */
export default function createBucketObjects(directory) {
  const objectsByName = new Map();

  async function putObject(request, response, name) {
    const { headers } = request;
    const path = join(directory, randomUUID());
    const output = createWriteStream(path);
    try {
      await pipeline(request, output);
    } catch (error) {
      await rm(path, { force: true });
      if (error.code === "ECONNRESET") return;
      throw error;
    }

    const size = output.bytesWritten;
    const error = findPutError(headers, size, objectsByName.has(name));
    if (error) {
      await rm(path);
      sendJson(response, error.statusCode, { error });
    } else {
      const contentType = headers["content-type"] ?? "application/octet-stream";
      objectsByName.set(name, { path, size, contentType });
      response.end();
    }
  }

  function sendContent(request, response, name) {
    const { path, size, contentType } = objectsByName.get(name);
    const range = parseRange(request.headers.range, size);
    const { start, end } = range ?? { start: 0, end: size - 1 };
    if (start > end) {
      response.writeHead(416, { "Content-Range": `bytes */${size}` }).end();
      return;
    }
    response.writeHead(range ? 206 : 200, {
      "Accept-Ranges": "bytes",
      "Content-Type": contentType,
      "Content-Length": end - start + 1,
      ...(range && { "Content-Range": `bytes ${start}-${end}/${size}` }),
    });
    const content = createReadStream(path, { start, end });
    content.pipe(response).on("close", () => content.destroy());
  }

  function sendMetadata(_request, response, name) {
    const { size, contentType } = objectsByName.get(name);
    sendJson(response, 200, { name, size: String(size), contentType });
  }

  async function deleteObject(_request, response, name) {
    const { path } = objectsByName.get(name);
    objectsByName.delete(name);
    await rm(path);
    response.writeHead(204).end();
  }

  const requireObject = (handleRequest) => (request, response, name) =>
    objectsByName.has(name)
      ? handleRequest(request, response, name)
      : sendJson(response, 404, { error: { code: 404, message: "NoSuchKey" } });

  return {
    putObject,
    sendContent: requireObject(sendContent),
    sendMetadata: requireObject(sendMetadata),
    deleteObject: requireObject(deleteObject),
  };
}

function findPutError(headers, size, exists) {
  const [minSize, maxSize] = headers["x-goog-content-length-range"]
    ?.split(",")
    .map(Number) ?? [0, Infinity];
  if (size > maxSize) return { statusCode: 400, code: "EntityTooLarge" };
  if (size < minSize) return { statusCode: 400, code: "EntityTooSmall" };
  if (exists && headers["x-goog-if-generation-match"] === "0") {
    return { statusCode: 412, code: "PreconditionFailed" };
  }
  return null;
}

/** Parses `bytes=FIRST-LAST`, `bytes=FIRST-` and `bytes=-SUFFIX_LENGTH`. */
function parseRange(header, size) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (!first && !last) return null;
  if (!first) return { start: Math.max(0, size - Number(last)), end: size - 1 };
  return {
    start: Number(first),
    end: Math.min(last ? Number(last) : size, size - 1),
  };
}
