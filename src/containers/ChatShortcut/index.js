export default function ChatShortcut() {
  return null;
}
