import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

/** A short buzz that says something worked. A device that cannot buzz stays silent. */
export function buzzSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
