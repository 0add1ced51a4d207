import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import useRunAction from "~/hooks/useRunAction";
import useUserScope from "~/hooks/useUserScope";

/**
 * After Android destroyed the app behind a picker, reopens the screen that
 * launched it, and passes the file to `attachFile(target, file)` of its store.
 */
export default function useCaptureRecovery() {
  const navigation = useNavigation();
  const { stores } = useUserScope();
  const runAction = useRunAction();

  useEffect(() => {
    runAction(async () => {
      const capture = await stores.attachments.getState().recoverCapture();
      if (!capture) return;
      const { target, file } = capture;
      navigation.navigate(target.route.name, target.route.params);
      if (file) await stores[target.storeName].getState().attachFile(target, file);
    });
  }, [navigation, runAction, stores]);
}
