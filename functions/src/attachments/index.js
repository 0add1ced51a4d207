export default function createAttachmentFunctions() {
  return {};
}
