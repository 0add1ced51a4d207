import { LOOPBACK_HOST, PORTS } from "../ports.mjs";

export const BUCKET_NAME = "bucket";
export const STORAGE_OPTIONS_PATH = "/storage/options";

/**
 * Returns the Cloud Storage SDK's client of the local bucket. The signing key
 * changes with every start of the backend, so each call fetches it.
 */
export default async function getLocalBucket(port = PORTS.backend) {
  const { Storage } = await import("@google-cloud/storage");
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${port}${STORAGE_OPTIONS_PATH}`,
  );
  return new Storage(await response.json()).bucket(BUCKET_NAME);
}
