export default function createChatFunctions() {
  return {};
}
