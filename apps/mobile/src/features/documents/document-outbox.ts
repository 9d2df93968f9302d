import { t } from "@lingui/core/macro";
import { ApiError } from "@overseas/client/api-error";
import type { NewItem } from "@overseas/client/outbox";
import type { OutboxItem } from "@overseas/client/outbox-item";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { uploadDocument } from "@overseas/domain/documents/endpoints";
import { toast } from "sonner-native";
import type { Account } from "@/session/account";
import { createOutboxEngine, type OutboxEngine } from "@/session/outbox-engine";
import { refetchTopics } from "@/session/refetch-topics";
import { showDocument } from "./document-cache";

export type DocumentDetails = Omit<RequestOf<typeof uploadDocument>["body"], "id">;
export type QueuedDocument = OutboxItem<DocumentDetails>;

const engine = createOutboxEngine<DocumentDetails>({
  name: "documents",
  async send({ api, queryClient }, { id, payload }, attempt) {
    try {
      const document = await api.call(uploadDocument, { body: { ...payload, id }, ...attempt });
      showDocument(queryClient, document);
      void refetchTopics(queryClient, ["documents"]);
    } catch (error) {
      // An earlier try got through unanswered, and the student has since deleted it.
      if (!(error instanceof ApiError && error.code === "deleted")) throw error;
    }
  },
});

/** No screen would show these files again, so they would stay on the counsellor's device unseen. */
function discardFor(account: Account, studentId: string): void {
  const outbox = engine.of(account);
  const theirs = outbox.items.filter(({ payload }) => payload.student_id === studentId);
  for (const { id } of theirs) outbox.discard(id);
  if (theirs.length > 0)
    toast.error(t`An upload was cancelled, because its student was handed over or has left.`);
}

export const documentOutbox: OutboxEngine<DocumentDetails> = {
  ...engine,
  start(account) {
    const stops = [
      engine.start(account),
      account.live.holdStudents(() =>
        engine.of(account).items.flatMap(({ payload }) => payload.student_id ?? []),
      ),
      account.live.onEvent((event) => {
        if (event.type === "student_removed") discardFor(account, event.student_id);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

/** Rejects if the device cannot keep the file. */
export function queueDocument(
  account: Account,
  item: Omit<NewItem<DocumentDetails>, "lane">,
): Promise<void> {
  return documentOutbox.of(account).add({ ...item, lane: "documents" });
}
