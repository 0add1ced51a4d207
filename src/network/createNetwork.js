import {
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
} from "firebase/firestore";
import { httpsCallable } from "firebase/functions";

import buildQuery from "./buildQuery";
import commitWrites from "./commitWrites";
import { toDocument } from "./convertDocuments";
import createAuthClient from "./createAuthClient";
import pingServer from "./pingServer";
import readDocument from "./readDocument";
import sendRequest, { REQUEST_TIMEOUT_MS } from "./sendRequest";
import subscribeToQuery from "./subscribeToQuery";

const FETCH_TIMEOUT_MS = 60_000;

/** The app's whole interface to Firebase. A failed request rejects with a NetworkError. */
export default function createNetwork({
  auth,
  firestore,
  pingRequest,
  functions,
}) {
  return {
    auth: createAuthClient(auth),

    callFunction(name, input, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      const callable = httpsCallable(functions, name, { timeout: timeoutMs });
      return sendRequest(async () => (await callable(input)).data, timeoutMs);
    },

    commitWrites: (writes) =>
      sendRequest(() => commitWrites(firestore, writes)),

    readDocument: (path) => sendRequest(() => readDocument(firestore, path)),

    pingServer: () => pingServer(pingRequest),

    /** Reads a query once, bypassing the offline copy. */
    fetchDocuments: (description) =>
      sendRequest(async () => {
        const snapshot = await getDocsFromServer(
          buildQuery(firestore, description),
        );
        return snapshot.docs.map(toDocument);
      }, FETCH_TIMEOUT_MS),

    subscribeToQuery: (description, handlers) =>
      subscribeToQuery(firestore, description, handlers),

    pauseListeners: () => disableNetwork(firestore),

    /** Reconnects now. Left alone, the SDK backs off for up to a minute after an outage. */
    async restartListeners() {
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
