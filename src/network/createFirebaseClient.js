import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export default function createFirebaseClient({
  options,
  region,
  pingRequest,
  persistence,
  appName,
}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    pingRequest,
    functions: getFunctions(app, region),
  };
}
