import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { BUCKET_NAME, CREDENTIALS_PATH } from "./bucketClient.mjs";
import createBucketObjects from "./bucketObjects.mjs";
import findSignatureError from "./bucketSignature.mjs";
import sendJson from "./sendJson.mjs";

/**
 * Returns a local Cloud Storage bucket. `handlersByRoot` serves V4 signed URLs,
 * the signing key, and the JSON API calls that the functions make.
 * `removeFiles` deletes the stored objects.
 */
export default function createBucket({ getNowMs = Date.now } = {}) {
  const directory = mkdtempSync(join(tmpdir(), "crewline-bucket-"));
  const objects = createBucketObjects(directory);
  const { publicKey, privateKey } = generateKeyPairSync("rsa", {
    modulusLength: 2048,
  });
  const credentials = {
    client_email: "bucket@crewline.test",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
  };

  function handleSignedRequest(request, response, url) {
    const error = findSignatureError(request, url, publicKey, getNowMs());
    if (error) return sendJson(response, error.statusCode, { error });
    const name = decodeURIComponent(url.pathname.slice(BUCKET_NAME.length + 2));
    return request.method === "PUT"
      ? objects.putObject(request, response, name)
      : objects.sendContent(request, response, name);
  }

  function handleApiRequest(request, response, url) {
    if (url.pathname === CREDENTIALS_PATH) {
      return sendJson(response, 200, credentials);
    }
    const name = decodeURIComponent(url.pathname.split("/").at(-1));
    return request.method === "DELETE"
      ? objects.deleteObject(request, response, name)
      : objects.sendMetadata(request, response, name);
  }

  return {
    handlersByRoot: [
      [BUCKET_NAME, handleSignedRequest],
      ["storage", handleApiRequest],
    ],
    removeFiles: () => rmSync(directory, { recursive: true, force: true }),
  };
}
