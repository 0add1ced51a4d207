// eslint-disable-next-line import/named -- exported only by the SDK's React Native build
import { getReactNativePersistence } from "firebase/auth";

export default function createAuthPersistence(keyValueStorage) {
  return getReactNativePersistence(keyValueStorage);
}
