import { LOOPBACK_HOST, PORTS } from "../ports.mjs";

/**
 * Removes the emulator's documents, listeners and triggers, and keeps its rules. The first two slow
 * later requests: it has no indexes, and on each write it still runs the queries of closed streams.
 */
export default async function resetFirestore() {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/reset`;
  const response = await fetch(url, { method: "POST" });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}`);
  }
}
