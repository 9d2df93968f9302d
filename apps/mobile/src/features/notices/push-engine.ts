import { t } from "@lingui/core/macro";
import { reportFailure } from "@overseas/client/report-failure";
import type { PushPayload } from "@overseas/domain/contract/push-payload";
import { focusManager } from "@tanstack/react-query";
import { Platform } from "react-native";
import { toast } from "sonner-native";
import { notifications } from "@/device/notifications";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { isThreadOpen } from "@/session/open-subject";
import { openRoute } from "@/session/wanted-link";
import { notificationOf } from "./notification-of";
import { localPushGateway } from "./push-gateway";

const TOAST_MS = 6000;

async function present(
  account: Account,
  payload: PushPayload,
  toastKeys: Set<string>,
): Promise<void> {
  const { kind, student_id } = payload;
  if (kind === "message" && isThreadOpen(student_id) && focusManager.isFocused()) return;
  const notification = notificationOf(account, payload);
  if (await notifications.show(notification).catch(reportFailure)) return;
  // A burst of messages is one toast.
  const { href } = notification.link;
  toastKeys.add(href);
  toast(notification.title, {
    id: href,
    duration: TOAST_MS,
    action: {
      label: t`Open`,
      onClick() {
        toast.dismiss(href);
        openRoute(href);
      },
    },
  });
}

/** Shows each push as a system notification where that is allowed, and otherwise as a toast. */
export const pushEngine: AccountEngine = {
  start(account) {
    const gateway = localPushGateway(account);
    const toastKeys = new Set<string>();
    const stops = [
      gateway.onReceive((payload) => void present(account, payload, toastKeys)),
      notifications.onOpen(({ account_id, href }) => {
        if (account_id === account.id && href) openRoute(href);
      }),
      account.live.onEvent(({ type }) => {
        if (type !== "ready" || account.profile().push_token) return;
        // The socket finds the device by its sign-in, so the local token need only name the route.
        gateway.register(`local:${Platform.OS}`).catch(reportFailure);
      }),
    ];
    return () => {
      for (const stop of stops) stop();
      for (const key of toastKeys) toast.dismiss(key);
      notifications.dismissAll().catch(reportFailure);
    };
  },
};
