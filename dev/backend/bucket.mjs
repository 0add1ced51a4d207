import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { networkInterfaces, tmpdir } from "node:os";
import { join } from "node:path";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";
import { BUCKET_NAME, STORAGE_OPTIONS_PATH } from "./bucketClient.mjs";
import createBucketObjects from "./bucketObjects.mjs";
import findSignatureError from "./bucketSignature.mjs";
import sendJson from "./sendJson.mjs";

const ALL_INTERFACES_HOST = "0.0.0.0";

/**
 * Returns a local Cloud Storage bucket for the server that listens on `host`
 * and `port`. `handlersByRoot` serves V4 signed URLs, and the JSON API calls
 * that the functions make. `removeFiles` deletes the stored objects.
 */
export default function createBucket({
  host,
  port = PORTS.backend,
  getNowMs = Date.now,
}) {
  const directory = mkdtempSync(join(tmpdir(), "crewline-bucket-"));
  const objects = createBucketObjects(directory);
  const { publicKey, privateKey } = generateKeyPairSync("rsa", {
    modulusLength: 2048,
  });
  const storageOptions = {
    projectId: PROJECT_ID,
    apiEndpoint: `http://${getReachableHost(host)}:${port}`,
    credentials: {
      client_email: "bucket@crewline.test",
      private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    },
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
    if (url.pathname === STORAGE_OPTIONS_PATH) {
      return sendJson(response, 200, storageOptions);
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

/** The host is part of a URL's signature, so it must be one that a phone can reach. */
function getReachableHost(host) {
  if (host !== ALL_INTERFACES_HOST) return host;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? LOOPBACK_HOST;
}
