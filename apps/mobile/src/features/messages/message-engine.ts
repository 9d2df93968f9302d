import { plural } from "@lingui/core/macro";
import { systemClock } from "@overseas/client/clock";
import { BackgroundTask } from "@overseas/client/background-task";
import { type Draft, Drafts } from "@overseas/client/messages/drafts";
import { Inbox } from "@overseas/client/messages/inbox";
import { ThreadHistory } from "@overseas/client/messages/thread-history";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { toast } from "sonner-native";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { createOutboxEngine, type OutboxEngine } from "@/session/outbox-engine";
import { refetchTopics } from "@/session/refetch-topics";

const inboxes = new WeakMap<Account, Inbox>();

export const messageOutbox: OutboxEngine<Draft> = createOutboxEngine({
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
      accountId: account.id,
      side: account.profile().role,
      api: account.api,
      live: account.live,
      outbox: messageOutbox.of(account),
      storage: AsyncStorage,
      clock: systemClock,
      onUnsendable: sayUnsendable,
    });
  inboxes.set(account, inbox);
  return inbox;
}

/** The dashboard's counts are the server's. A burst of messages refetches them twice, not once each. */
function keepCaseloadCounted({ live, queryClient }: Account): () => void {
  const recount = new BackgroundTask(systemClock, () => refetchTopics(queryClient, ["caseload"]));
  const readMarks = new Map<string, number>();
  return live.onEvent((event) => {
    if (event.type === "message") recount.request();
    if (event.type !== "receipts") return;
    const { read_seq } = event.receipts.counsellor;
    if (readMarks.get(event.student_id) !== read_seq) recount.request();
    readMarks.set(event.student_id, read_seq);
  });
}

export const messageEngine: AccountEngine = {
  start(account) {
    const inbox = inboxOf(account);
    void inbox.start();
    const stopOutbox = messageOutbox.start(account);
    const stopCounting =
      account.profile().role === "counsellor" ? keepCaseloadCounted(account) : undefined;
    return () => {
      stopCounting?.();
      stopOutbox();
      inbox.stop();
      // An expired sign-in keeps only what the server does not have: its queue and drafts.
      void new ThreadHistory(AsyncStorage, account.id).erase();
    };
  },
  async erase(accountId) {
    await Promise.all([
      messageOutbox.erase(accountId),
      new Drafts(AsyncStorage, accountId).erase(),
    ]);
  },
  countUnsent: messageOutbox.countUnsent,
};
