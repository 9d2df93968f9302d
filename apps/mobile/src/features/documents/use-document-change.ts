import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Document, documentSchema } from "@overseas/domain/documents/document";
import { type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { showDocument } from "./document-cache";

/** A write that answers with the document, which is shown without waiting for a refetch. */
export function useDocumentChange<E extends Endpoint & { response: typeof documentSchema }>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const queryClient = useQueryClient();
  return useEndpointMutation(endpoint, {
    invalidates: ["documents", "caseload"],
    onSuccess: (document) => showDocument(queryClient, document as Document),
  });
}
