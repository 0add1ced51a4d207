import { useState } from "react";

import NoticeDialog from "~/containers/NoticeDialog";
import PermissionPrompt from "~/containers/PermissionPrompt";
import MainNavigator from "~/navigation/MainNavigator";

import useCaptureRecovery from "./useCaptureRecovery";
import useNotificationRouting from "./useNotificationRouting";
import useSyncAnnouncements from "./useSyncAnnouncements";

/** Effects that navigate, mounted once the navigator can. */
function NavigationEffects() {
  useNotificationRouting();
  useCaptureRecovery();
  return null;
}

export default function SignedInApp() {
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  useSyncAnnouncements();

  return (
    <>
      <MainNavigator onReady={() => setIsNavigatorReady(true)} />
      <NoticeDialog />
      <PermissionPrompt />
      {isNavigatorReady ? <NavigationEffects /> : null}
    </>
  );
}
