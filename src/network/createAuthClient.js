import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";

import sendRequest from "./sendRequest";

export default function createAuthClient(auth) {
  return {
    /** Calls `listener` with the user id or null, first when the stored session is restored. */
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    getEmail: () => auth.currentUser?.email ?? null,
    signInWithPassword: (email, password) =>
      sendRequest(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (token) =>
      sendRequest(() => signInWithCustomToken(auth, token)),
    setPassword: (password) =>
      sendRequest(() => updatePassword(auth.currentUser, password)),
    signOut: () => signOut(auth),
  };
}
