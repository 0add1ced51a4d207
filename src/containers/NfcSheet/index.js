import Sheet from "~/components/Sheet";

import Scanner from "./Scanner";

/**
 * Reads a tag and calls `onScan({ uid, tagLabel, isMatch })`. With a `task` that
 * names a tag it then shows match or mismatch; otherwise it closes.
 */
export default function NfcSheet({ isOpen, onClose, ...scannerProps }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} testID="nfc-sheet">
      <Scanner onClose={onClose} {...scannerProps} />
    </Sheet>
  );
}
