import { createHash, verify } from "node:crypto";

const SIGNATURE_PARAMETER = "X-Goog-Signature";

const encodeRfc3986 = (text) =>
  encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/**
 * Returns Cloud Storage's `{ statusCode, code }` for a request whose V4
 * signature is missing, wrong or expired, or null for a valid one.
 */
export default function findSignatureError(request, url, publicKey, nowMs) {
  const query = Object.fromEntries(url.searchParams);
  if (!query[SIGNATURE_PARAMETER] || !query["X-Goog-SignedHeaders"]) {
    return { statusCode: 403, code: "AccessDenied" };
  }

  const stringToSign = [
    query["X-Goog-Algorithm"],
    query["X-Goog-Date"],
    query["X-Goog-Credential"]?.replace(/^[^/]*\//, ""),
    createHash("sha256")
      .update(buildCanonicalRequest(request, url))
      .digest("hex"),
  ].join("\n");
  const signature = Buffer.from(query[SIGNATURE_PARAMETER], "hex");
  if (!verify("sha256", Buffer.from(stringToSign), publicKey, signature)) {
    return { statusCode: 403, code: "SignatureDoesNotMatch" };
  }

  const signedAt = Date.parse(
    query["X-Goog-Date"].replace(
      /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/,
      "$1-$2-$3T$4:$5:",
    ),
  );
  const isExpired = nowMs > signedAt + query["X-Goog-Expires"] * 1000;
  return isExpired ? { statusCode: 400, code: "ExpiredToken" } : null;
}

function buildCanonicalRequest(request, url) {
  const signedHeaders = url.searchParams.get("X-Goog-SignedHeaders");
  // The SDK signs the host without its port.
  const headers = { ...request.headers, host: url.hostname };
  return [
    request.method,
    url.pathname,
    [...url.searchParams]
      .filter(([name]) => name !== SIGNATURE_PARAMETER)
      .map((parameter) => parameter.map(encodeRfc3986).join("="))
      .sort()
      .join("&"),
    signedHeaders
      .split(";")
      .map((name) => `${name}:${headers[name]}\n`)
      .join(""),
    signedHeaders,
    "UNSIGNED-PAYLOAD",
  ].join("\n");
}
