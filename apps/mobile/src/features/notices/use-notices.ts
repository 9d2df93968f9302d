import { listNotices, markNoticesSeen } from "@overseas/domain/notices/endpoints";
import type { Notice } from "@overseas/domain/notices/notice";
import { useQueryClient } from "@tanstack/react-query";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export const noticesKey = ["notices"] as const;

const NONE: Notice[] = [];

/** What has changed since the account last saw it, newest first. */
export function useNotices(): Notice[] {
  return useEndpointQuery(noticesKey, listNotices, { query: {} }).data?.items ?? NONE;
}

export function useMarkSeen(): ReturnType<typeof useEndpointMutation<typeof markNoticesSeen>> {
  const queryClient = useQueryClient();
  return useEndpointMutation(markNoticesSeen, {
    onSuccess: (left) => queryClient.setQueryData(noticesKey, left),
  });
}
