import { getReactNativePersistence } from "firebase/auth";

export default function createAuthPersistence(keyValueStorage) {
  return getReactNativePersistence(keyValueStorage);
}
