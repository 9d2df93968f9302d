import { plural } from "@lingui/core/macro";
import { eraseDrafts } from "@overseas/client/messages/drafts";
import { Inbox } from "@overseas/client/messages/inbox";
import type { Outgoing } from "@overseas/client/messages/outgoing";
import { ThreadHistory } from "@overseas/client/messages/thread-history";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { toast } from "sonner-native";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { createOutboxEngine, deviceServices, type OutboxEngine } from "@/session/outbox-engine";

const inboxes = new WeakMap<Account, Inbox>();

export const messageOutbox: OutboxEngine<Outgoing> = createOutboxEngine({
  name: "messages",
  send: (account, item, attempt) => inboxOf(account).post(item, attempt),
});

function sayUnsendable(count: number): void {
  toast.error(
    plural(count, {
      one: "A message was not sent, because its student was handed over.",
      other: "# messages were not sent, because their student was handed over.",
    }),
  );
}

export function inboxOf(account: Account): Inbox {
  const inbox =
    inboxes.get(account) ??
    new Inbox({
      ...deviceServices,
      accountId: account.id,
      side: account.profile().role,
      api: account.api,
      live: account.live,
      outbox: messageOutbox.of(account),
      newId: randomUUID,
      onUnsendable: sayUnsendable,
    });
  inboxes.set(account, inbox);
  return inbox;
}

/** A counsellor's lists and counts are the server's. The ticks of a thread on this device need no refetch. */
function keepThreadsCounted(account: Account): () => void {
  const { live } = account;
  const readMarks = new Map<string, number>();
  return live.onEvent((event) => {
    if (event.type === "message" || event.type === "student_removed") live.recheck(["threads"]);
    if (event.type !== "receipts") return;
    const { student_id, receipts } = event;
    const isHeld = student_id in inboxOf(account).store.getState();
    if (!isHeld || readMarks.get(student_id) !== receipts.counsellor.read_seq)
      live.recheck(["threads"]);
    readMarks.set(student_id, receipts.counsellor.read_seq);
  });
}

export const messageEngine: AccountEngine = {
  start(account) {
    const inbox = inboxOf(account);
    void inbox.start();
    const stopOutbox = messageOutbox.start(account);
    const stopCounting =
      account.profile().role === "counsellor" ? keepThreadsCounted(account) : undefined;
    return () => {
      stopCounting?.();
      stopOutbox();
      inbox.stop();
      // An expired sign-in keeps only what the server does not have: its queue and drafts.
      void new ThreadHistory(AsyncStorage, account.id).erase();
    };
  },
  async sync(account) {
    await Promise.all([messageOutbox.sync(account), inboxOf(account).sync()]);
  },
  async erase(accountId) {
    await Promise.all([messageOutbox.erase(accountId), eraseDrafts(AsyncStorage, accountId)]);
  },
  countUnsent: messageOutbox.countUnsent,
};
