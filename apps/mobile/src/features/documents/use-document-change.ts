import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Document, documentSchema } from "@overseas/domain/documents/document";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import type { UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { showDocument } from "./document-cache";

/**
 * A write that answers with one of a student's documents, which is shown without waiting for
 * a refetch. After a lost reply, `isOutcome` tells the document as the write would have left it.
 */
export function useDocumentChange<E extends Endpoint & { response: typeof documentSchema }>(
  endpoint: E,
  student_id: string,
  isOutcome: (stored: Document, request: CallRequest<E>) => boolean,
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const { api, queryClient } = useAccount();
  return useEndpointMutation(endpoint, {
    invalidates: ["documents", "caseload"],
    async findOutcome(request) {
      const { items } = await api.call(listDocuments, { query: { student_id } });
      return items.find((stored) => isOutcome(stored, request)) as ResponseOf<E> | undefined;
    },
    onSuccess: (document) => showDocument(queryClient, document as Document),
  });
}
