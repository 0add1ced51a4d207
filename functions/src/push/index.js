export default function createPushFunctions() {
  return {};
}
