import { useContext, useRef, useState } from "react";

import IsConfirmingContext from "~/components/FeedbackProvider/IsConfirmingContext";

/** Wraps `onPress` so that, while a promise that it returned is unsettled, further presses are ignored. */
export default function usePendingPress(onPress) {
  const isConfirming = useContext(IsConfirmingContext);
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render that follows setIsPending.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!result?.then) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  // A spinner behind a confirmation would suggest that the action has begun.
  return { isPending: isPending && !isConfirming, handlePress };
}
