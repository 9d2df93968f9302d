import { openSettings } from "expo-linking";
import * as System from "expo-notifications";
import type { NotificationAccess, Notifications } from "./notifications-types";

function accessOf({
  status,
  canAskAgain,
}: System.NotificationPermissionsStatus): NotificationAccess {
  if (status === System.PermissionStatus.GRANTED) return "allowed";
  // Android 13 and later say "denied" before anyone has been asked.
  return canAskAgain ? "askable" : "refused";
}

/** Local notifications only: asking for an Expo push token would call a hosted service. */
export const notifications: Notifications = {
  access: async () => accessOf(await System.getPermissionsAsync()),
  askForAccess: async () => accessOf(await System.requestPermissionsAsync()),
  openSettings,

  async show({ subject, title, link }) {
    if ((await notifications.access()) !== "allowed") return false;
    await System.scheduleNotificationAsync({
      identifier: subject,
      content: { title, data: link },
      trigger: null,
    });
    return true;
  },

  dismiss: (subject) => System.dismissNotificationAsync(subject),
  dismissAll: () => System.dismissAllNotificationsAsync(),

  onOpen(listener) {
    // Without a handler, whatever comes while the app is open is dropped, reminders included.
    System.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function open(response: System.NotificationResponse | null): void {
      if (!response) return;
      System.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    open(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
