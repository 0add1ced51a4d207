import { Storage } from "@google-cloud/storage";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";

export const BUCKET_NAME = "bucket";
export const CREDENTIALS_PATH = "/storage/credentials";

/**
 * Returns the Cloud Storage SDK's client of the local bucket. The signing key
 * changes with every start of the backend, so each call fetches it.
 */
export default async function getLocalBucket(port = PORTS.backend) {
  // The host is part of a URL's signature, so it must be one that a phone can reach.
  const apiEndpoint = `http://${process.env.DEV_BACKEND_HOST ?? LOOPBACK_HOST}:${port}`;
  const response = await fetch(`${apiEndpoint}${CREDENTIALS_PATH}`);
  const credentials = await response.json();
  const storage = new Storage({
    projectId: PROJECT_ID,
    apiEndpoint,
    credentials,
  });
  return storage.bucket(BUCKET_NAME);
}
