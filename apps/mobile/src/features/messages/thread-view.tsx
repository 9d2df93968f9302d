import { useLingui } from "@lingui/react/macro";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { FileViewer } from "@/features/files/file-viewer";
import type { ShownFile } from "@/features/files/shown-file";
import { useOpenThread } from "@/session/open-subject";
import { useOutboxItems } from "@/session/outbox-engine";
import { useAccount } from "@/session/use-account";
import { useProfile } from "@/session/use-profile";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Text } from "@/ui/text";
import type { BubbleContext } from "./bubble";
import { Composer } from "./composer";
import { MessageDetails } from "./message-details";
import { messageOutbox } from "./message-engine";
import { MessageList, type MessageListHandle } from "./message-list";
import { threadRows } from "./thread-rows";
import { useIsAttended } from "@/ui/use-is-attended";
import { useThread } from "./use-thread";

interface ThreadViewProps {
  studentId: string;
  /** The counsellor's name for a student, and the student's for a counsellor. */
  otherName: string;
}

/** A thread with its composer, for either side. It fills a `Screen` that does not scroll. */
export function ThreadView(props: ThreadViewProps): ReactElement {
  return <OpenThread key={props.studentId} {...props} />;
}

function OpenThread({ studentId, otherName }: ThreadViewProps): ReactElement {
  const { t } = useLingui();
  const { id, role, counsellor_id } = useProfile();
  const outbox = messageOutbox.of(useAccount());
  const thread = useThread(studentId);
  const state = useStore(thread.store);
  const queue = useOutboxItems(messageOutbox);
  const isAttended = useIsAttended();
  const list = useRef<MessageListHandle>(null);
  const [detailsId, setDetailsId] = useState<string>();
  const [viewed, setViewed] = useState<ShownFile>();

  useOpenThread(studentId, isAttended);
  useLayoutEffect(() => thread.open(), [thread]);
  useLayoutEffect(() => {
    if (isAttended) thread.placeDivider();
  }, [thread, isAttended]);

  const context = useMemo<BubbleContext>(
    () => ({
      studentId,
      counsellorId: role === "student" ? counsellor_id : id,
      otherName,
      showDetails: setDetailsId,
      openFile: setViewed,
      retry: (itemId) => outbox.retry(itemId),
      discard: (itemId) => outbox.discard(itemId),
    }),
    [studentId, role, counsellor_id, id, otherName, outbox],
  );
  const rows = useMemo(() => {
    const queued = queue.filter(({ lane }) => lane === studentId);
    // While the place to open at is unknown, only what is waiting to be sent is shown.
    const shown = state.status === "ready" ? state : { ...state, messages: [], isDetached: false };
    return threadRows(shown, queued, { id, role });
  }, [state, queue, studentId, id, role]);
  const details = rows.find(({ key }) => key === detailsId);

  if (state.status === "gone") {
    return (
      <EmptyState
        icon={IconUserShare}
        tone="violet"
        title={t`This conversation has moved`}
        message={t`The student has been handed to another counsellor.`}
      />
    );
  }

  function showQueued(): void {
    thread.showLatest();
    list.current?.goToEnd();
  }

  return (
    <View style={styles.fill}>
      {state.isOpen && rows.length > 0 ? (
        <MessageList
          key={`${state.landing.visit} ${state.status}`}
          ref={list}
          {...{ thread, state, rows, context }}
          isAttended={isAttended && !viewed}
        />
      ) : (
        <NoMessages state={state} isStudent={role === "student"} onRetry={() => thread.catchUp()} />
      )}
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        aria-live="polite"
        style={styles.typing}
      >
        {state.isOtherTyping ? t`${otherName} is typing…` : "\u00A0"}
      </Text>
      <Composer studentId={studentId} onQueued={showQueued} onOpenFile={setViewed} />
      {details?.kind === "message" && (
        <MessageDetails
          entry={details.entry}
          context={context}
          onClose={() => setDetailsId(undefined)}
        />
      )}
      <FileViewer file={viewed} onClose={() => setViewed(undefined)} />
    </View>
  );
}

interface NoMessagesProps {
  state: ThreadState;
  isStudent: boolean;
  onRetry: () => void;
}

function NoMessages({ state, isStudent, onRetry }: NoMessagesProps): ReactElement {
  const { t } = useLingui();
  const isEmpty = state.status === "ready" && state.messages.length === 0;
  const query = { data: isEmpty || undefined, error: state.error, refetch: async () => onRetry() };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={IconMessageCircle}
            tone="blue"
            title={t`No messages yet`}
            message={
              isStudent
                ? t`Ask about a course, a destination or your next step. You can attach a photo or a PDF.`
                : t`Say hello, or ask for what you need next. You can attach a photo or a PDF.`
            }
          />
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: "center" },
  // The line is always there, so that the list does not move as typing starts and stops.
  typing: { flexShrink: 0 },
});
