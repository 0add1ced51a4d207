import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import useConfirmDiscard from "./useConfirmDiscard";

/**
 * Asks before leaving the screen while `hasChanges`. Returns `allowLeaving`, to
 * call after a save and before navigating away.
 */
export default function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave = isLeavingAllowed.current || (await confirmDiscard());
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
