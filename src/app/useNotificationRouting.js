import { useEffect } from "react";

import useServices from "~/hooks/useServices";
import useUserScope from "~/hooks/useUserScope";
import { getRoutes } from "~/navigation/routes";
import {
  getNotificationRoute,
  shouldShowNotification,
} from "~/notifications/routing";

/** Asks for the permission once, filters foreground banners, and opens what a tapped notification is about. */
export default function useNotificationRouting() {
  const { adapters, navigationRef } = useServices();
  const { getUser, role, stores } = useUserScope();

  useEffect(() => {
    const { notifications } = adapters;
    const userId = getUser().id;

    function openNotification(data) {
      const route = getNotificationRoute(data, userId);
      if (getRoutes(role).some(({ name }) => name === route?.name)) {
        navigationRef.navigate(route.name, route.params, { pop: true });
      }
    }

    stores.permissions.getState().requestAccess("notifications");
    notifications.setForegroundFilter((data) =>
      shouldShowNotification(data, userId, navigationRef.getCurrentRoute()),
    );
    return notifications.subscribeToTaps(openNotification);
  }, [adapters, getUser, navigationRef, role, stores]);
}
