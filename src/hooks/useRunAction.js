import { useCallback } from "react";

import { useToast } from "~/components/FeedbackProvider";
import createScopedLogger from "~/lib/createScopedLogger";

import useAdapters from "./useAdapters";
import useErrorMessage from "./useErrorMessage";

const logger = createScopedLogger("action");

/** Returns `runAction(action)`, which resolves to whether `action` succeeded and shows its error if not. */
export default function useRunAction() {
  const { haptics } = useAdapters();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (!error.reason) {
          logger.logError("action threw an error without a reason", error);
        }
        haptics.playFeedback("error");
        showToast(getErrorMessage(error));
        return false;
      }
    },
    [getErrorMessage, haptics, showToast],
  );
}
