import { useEffect } from "react";

import useRunAction from "~/hooks/useRunAction";
import useServices from "~/hooks/useServices";
import useUserScope from "~/hooks/useUserScope";

/**
 * After Android destroyed the app behind a picker, reopens the screen that
 * launched it, and passes the file to `attachFile(target, file)` of its store.
 */
export default function useCaptureRecovery() {
  const { navigationRef } = useServices();
  const { stores } = useUserScope();
  const runAction = useRunAction();

  useEffect(() => {
    runAction(async () => {
      const capture = await stores.attachments.getState().recoverCapture();
      if (!capture) return;
      const { target, file } = capture;
      navigationRef.navigate(target.route.name, target.route.params);
      if (file)
        await stores[target.storeName].getState().attachFile(target, file);
    });
  }, [navigationRef, runAction, stores]);
}
