import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { Document } from "@overseas/domain/documents/document";
import { reviewDocument } from "@overseas/domain/documents/endpoints";
import { type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { showDocument } from "../document-cache";

export function useReview(): UseMutationResult<
  Document,
  ApiError,
  CallRequest<typeof reviewDocument>
> {
  const queryClient = useQueryClient();
  return useEndpointMutation(reviewDocument, {
    invalidates: ["documents", "caseload"],
    onSuccess: (document) => showDocument(queryClient, document),
  });
}
