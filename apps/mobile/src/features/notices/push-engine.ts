import { t } from "@lingui/core/macro";
import { reportFailure } from "@overseas/client/report-failure";
import type { PushPayload } from "@overseas/domain/contract/push-payload";
import { sideOf } from "@overseas/domain/messages/message";
import { focusManager } from "@tanstack/react-query";
import { Platform } from "react-native";
import { toast } from "sonner-native";
import { notifications } from "@/device/notifications";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { isThreadOpen } from "@/session/open-subject";
import { openRoute } from "@/session/wanted-link";
import { notificationOf, threadSubject } from "./notification-of";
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
  const { subject, title, link } = notification;
  toastKeys.add(subject);
  toast(title, {
    id: subject,
    duration: TOAST_MS,
    action: {
      label: t`Open`,
      onClick() {
        toast.dismiss(subject);
        openRoute(link.href);
      },
    },
  });
}

/** Calls back once a thread has been read, on any device, as far as the last message that came on the socket. */
function onThreadRead(
  { live, profile }: Account,
  listener: (studentId: string) => void,
): () => void {
  const lastSeqs = new Map<string, number>();
  const { role } = profile();
  return live.onEvent((event) => {
    if (event.type === "message" && sideOf(event.message) !== role)
      lastSeqs.set(event.message.student_id, event.message.seq);
    if (event.type !== "receipts") return;
    const { student_id, receipts } = event;
    if (receipts[role].read_seq < (lastSeqs.get(student_id) ?? Infinity)) return;
    lastSeqs.delete(student_id);
    listener(student_id);
  });
}

/** Shows each push as a system notification where that is allowed, and otherwise as a toast. */
export const pushEngine: AccountEngine = {
  start(account) {
    const gateway = localPushGateway(account);
    const toastKeys = new Set<string>();
    const stops = [
      gateway.onReceive((payload) => void present(account, payload, toastKeys)),
      onThreadRead(account, (studentId) => {
        const subject = threadSubject(studentId);
        if (toastKeys.delete(subject)) toast.dismiss(subject);
        notifications.dismiss(subject).catch(reportFailure);
      }),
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
