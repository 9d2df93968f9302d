import { type QueryObserverOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { notifications } from "@/device/notifications";
import type { NotificationAccess } from "@/device/notifications-types";

export const accessQuery: QueryObserverOptions<NotificationAccess> = {
  queryKey: ["notification-access"],
  queryFn: () => notifications.access(),
  // It is changed in the system's settings, away from the app.
  refetchOnWindowFocus: "always",
  meta: { persist: false },
};

export function useNotificationAccess(): {
  access: NotificationAccess | undefined;
  ask: () => Promise<void>;
} {
  const queryClient = useQueryClient();
  return {
    access: useQuery(accessQuery).data,
    async ask() {
      queryClient.setQueryData(accessQuery.queryKey, await notifications.askForAccess());
    },
  };
}
