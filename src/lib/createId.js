import uuid from "react-native-uuid";

export default function createId() {
  return uuid.v4();
}
