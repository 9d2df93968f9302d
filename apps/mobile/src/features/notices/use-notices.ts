import type { ApiClient } from "@overseas/client/api-client";
import type { List } from "@overseas/domain/contract/endpoint";
import { listNotices, markNoticesSeen } from "@overseas/domain/notices/endpoints";
import type { Notice } from "@overseas/domain/notices/notice";
import { useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { useApi } from "@/session/use-api";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";

export const noticeKeys = { all: ["notices"], unreadThreads: ["messages", "unread"] } as const;
const NONE: Notice[] = [];

export function noticesQuery(api: ApiClient): UseQueryOptions<List<Notice>> {
  return {
    queryKey: noticeKeys.all,
    queryFn: ({ signal }) => api.call(listNotices, { query: {}, signal }),
  };
}

/** What has changed since the account last saw it, newest first. */
export function useNotices(): Notice[] {
  return useQuery(noticesQuery(useApi())).data?.items ?? NONE;
}

export function useMarkSeen(): ReturnType<typeof useEndpointMutation<typeof markNoticesSeen>> {
  const queryClient = useQueryClient();
  return useEndpointMutation(markNoticesSeen, {
    // A timeline's New marks are read from its notice.
    invalidates: ["notices", "applications"],
    onSuccess: (left) => queryClient.setQueryData(noticeKeys.all, left),
  });
}
