/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = "demo-crewline";

export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  backend: 9400,
  smtp: 9425,
  phone: 8081,
  preview: 8082,
};
