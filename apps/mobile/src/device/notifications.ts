import type * as ExpoNotifications from "expo-notifications";

type NotificationAccess = "allowed" | "refused" | "unavailable";

interface Notice {
  /** A notice replaces an earlier one with the same key. */
  key: string;
  title: string;
  /** Handed back when the notice is opened. */
  data: Record<string, unknown>;
}

/**
 * Importing the module throws in Expo Go on Android, so it is loaded on use. Only local
 * notifications are used: asking for an Expo push token would call a hosted service.
 */
async function attempt<Result>(
  task: (module: typeof ExpoNotifications) => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await task(require("expo-notifications") as typeof ExpoNotifications);
  } catch {
    return undefined;
  }
}

let hasAsked = false;

export const notifications = {
  /** Asks the person at most once a launch, and only for as long as the system lets it. */
  async requestAccess(): Promise<NotificationAccess> {
    const permission = await attempt(async (module) => {
      const current = await module.getPermissionsAsync();
      // Android 13 and later report "denied" before anyone has been asked, so the status is no guide.
      if (current.granted || !current.canAskAgain || hasAsked) return current;
      hasAsked = true;
      return module.requestPermissionsAsync();
    });
    if (!permission) return "unavailable";
    return permission.granted ? "allowed" : "refused";
  },

  /** Resolves to whether it was shown. */
  async show({ key, title, data }: Notice): Promise<boolean> {
    const shown = await attempt(async (module) => {
      if (!(await module.getPermissionsAsync()).granted) return false;
      module.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      await module.scheduleNotificationAsync({
        identifier: key,
        content: { title, data },
        trigger: null,
      });
      return true;
    });
    return shown ?? false;
  },

  /** Includes the notice that launched the app. Returns the function that stops listening. */
  onOpen(listener: (data: Notice["data"]) => void): () => void {
    const subscription = attempt((module) => {
      function open(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response) return;
        module.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      open(module.getLastNotificationResponse());
      return module.addNotificationResponseReceivedListener(open);
    });
    return () => void subscription.then((active) => active?.remove());
  },

  clear: (): Promise<void> => attempt((module) => module.dismissAllNotificationsAsync()),
};
