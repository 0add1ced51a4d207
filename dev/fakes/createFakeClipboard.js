export default function createFakeClipboard() {
  let copiedText = null;

  return {
    async copyText(text) {
      copiedText = text;
    },
    getCopiedText: () => copiedText,
  };
}
