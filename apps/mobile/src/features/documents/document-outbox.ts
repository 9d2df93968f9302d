import { ApiError } from "@overseas/client/api-error";
import type { NewItem } from "@overseas/client/outbox";
import type { OutboxItem } from "@overseas/client/outbox-item";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { uploadDocument } from "@overseas/domain/documents/endpoints";
import type { Account } from "@/session/account";
import { createOutboxEngine } from "@/session/outbox-engine";
import { refetchTopics } from "@/session/refetch-topics";
import { showDocument } from "./document-cache";

export type DocumentDetails = Omit<RequestOf<typeof uploadDocument>["body"], "id">;
export type QueuedDocument = OutboxItem<DocumentDetails>;

export const documentOutbox = createOutboxEngine<DocumentDetails>({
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

/** Rejects if the device cannot keep the file. */
export function queueDocument(
  account: Account,
  item: Omit<NewItem<DocumentDetails>, "lane">,
): Promise<void> {
  return documentOutbox.of(account).add({ ...item, lane: "documents" });
}
