export default function normalizePermission({ status, canAskAgain }) {
  return { status, canAskAgain };
}
