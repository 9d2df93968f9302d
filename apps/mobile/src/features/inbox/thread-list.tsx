import { plural, t } from "@lingui/core/macro";
import { THREAD_FILTERS, type ThreadFilter } from "@overseas/domain/messages/thread-summary";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconEdit from "@tabler/icons-react-native/IconEdit";
import IconInbox from "@tabler/icons-react-native/IconInbox";
import { type ReactElement, useMemo, useState } from "react";
import { Platform } from "react-native";
import { studentName } from "@/features/caseload/student-name";
import { useRoster } from "@/features/caseload/use-roster";
import { NotificationPrompt } from "@/features/notices/notification-prompt";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { LongList } from "@/ui/long-list";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import type { Action } from "@/ui/touchable";
import { useNow } from "@/ui/use-now";
import { useSteady } from "@/ui/use-steady";
import type { InboxRow } from "./inbox-rows";
import { ThreadRow } from "./thread-row";
import { useInbox } from "./use-inbox";

interface ThreadListProps {
  openId?: string;
  /** How a thread is opened: on a page of its own, or beside the list. */
  opener: (studentId: string) => Action;
}

function filterName(filter: ThreadFilter, count = 0): string {
  const name = { unanswered: t`To answer`, unread: t`Unread`, all: t`All` }[filter];
  return filter === "all" || count === 0 ? name : `${name} ${count}`;
}

function summaryOf(waiting: number): string {
  if (waiting === 0) return t`Nobody awaits your reply`;
  return plural(waiting, { one: "# awaits your reply", other: "# await your reply" });
}

export function ThreadList({ openId, opener }: ThreadListProps): ReactElement {
  const now = useNow();
  const [filter, setFilter] = useState<ThreadFilter>("all");
  const { query, counts, dropFarPages, ...inbox } = useInbox(filter);
  const rows = useSteady(inbox.rows, `${filter} ${query.isPending}`);
  const roster = useRoster({}).data;
  const students = useMemo(() => new Map(roster?.map((entry) => [entry.id, entry])), [roster]);
  const isEmpty = counts?.[filter] === 0;
  // The Tab key stops once in the list, and the arrow keys go on from there.
  const tabStop = rows?.find(({ studentId }) => studentId === openId) ?? rows?.[0];

  function drawRow(row: InboxRow): ReactElement {
    const student = students.get(row.studentId);
    return (
      <ThreadRow
        row={row}
        name={studentName(student ?? row)}
        mark={student?.name_mark}
        now={now}
        selected={row.studentId === openId}
        tabIndex={row === tabStop || Platform.OS !== "web" ? 0 : -1}
        {...opener(row.studentId)}
      />
    );
  }

  const header = (
    <Stack>
      <ChipGroup
        label={t`Show`}
        options={THREAD_FILTERS.map((value) => ({
          value,
          label: filterName(value, counts?.[value]),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <NotificationPrompt />
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      title={t`Inbox`}
      subtitle={counts && summaryOf(counts.unanswered)}
      action={<IconButton icon={IconEdit} label={t`New message`} href="/staff/inbox/new" />}
    >
      <LongList
        testID="inbox"
        query={query}
        header={header}
        sections={[{ key: "threads", rows: rows ?? [] }]}
        keyOf={({ studentId }) => studentId}
        renderRow={drawRow}
        empty={
          <QueryView
            query={{ data: isEmpty || undefined, error: query.error, refetch: query.refetch }}
          >
            {() => <NoThreads filter={filter} />}
          </QueryView>
        }
        onBackAtTop={dropFarPages}
      />
    </Screen>
  );
}

function NoThreads({ filter }: { filter: ThreadFilter }): ReactElement {
  if (filter === "all") {
    return (
      <EmptyState
        icon={IconInbox}
        title={t`No messages yet`}
        message={t`What your students write appears here. To write first, press New message above.`}
      />
    );
  }
  return (
    <EmptyState
      icon={IconChecks}
      tone="green"
      title={filter === "unread" ? t`Everything is read` : t`Everyone has an answer`}
      message={t`Choose All to see every conversation.`}
    />
  );
}
