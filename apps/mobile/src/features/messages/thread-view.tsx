import { useLingui } from "@lingui/react/macro";
import type { Quote } from "@overseas/domain/messages/message";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import { useIsFocused } from "expo-router";
import { type ReactElement, useLayoutEffect, useMemo, useReducer, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { useStore } from "zustand";
import { hasMouse } from "@/device/has-mouse";
import { useAnnouncement } from "@/device/use-announcement";
import { FileViewer } from "@/features/files/file-viewer";
import type { ShownFile } from "@/features/files/shown-file";
import { useOpenThread } from "@/session/open-subject";
import { useOutboxItems } from "@/session/outbox-engine";
import { useAccount } from "@/session/use-account";
import { useProfile } from "@/session/use-profile";
import { EmptyState } from "@/ui/empty-state";
import { errorMessage } from "@/ui/error-message";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsAttended } from "@/ui/use-is-attended";
import type { BubbleContext } from "./bubble";
import { Composer } from "./composer";
import { inboxOf, messageOutbox } from "./message-engine";
import { MessageList, type MessageListHandle } from "./message-list";
import { MessageMenu } from "./message-menu";
import { NoMessages } from "./no-messages";
import { NoReplyButton } from "./no-reply-button";
import { threadRows } from "./thread-rows";
import { useThread } from "./use-thread";
import { useThreadLink } from "./use-thread-link";

interface ThreadViewProps {
  studentId: string;
  /** The counsellor's name for a student, and the student's for a counsellor. */
  otherName: string;
  /** There is nobody to write to. */
  readOnly?: boolean;
  /** Each rise puts the cursor in the composer. */
  focusRequests?: number;
}

/** A thread with its composer, for either side. It fills a `Screen` that does not scroll. */
export function ThreadView(props: ThreadViewProps): ReactElement {
  return <OpenThread key={props.studentId} {...props} />;
}

function OpenThread({
  studentId,
  otherName,
  readOnly,
  focusRequests = 0,
}: ThreadViewProps): ReactElement {
  const { t } = useLingui();
  const account = useAccount();
  const { id, role, counsellor_id } = useProfile();
  const outbox = messageOutbox.of(account);
  const thread = useThread(studentId);
  const state = useStore(thread.store);
  const queue = useOutboxItems(messageOutbox);
  const isAttended = useIsAttended();
  const list = useRef<MessageListHandle>(null);
  const [menuId, setMenuId] = useState<string>();
  const [viewed, setViewed] = useState<ShownFile>();
  const [ownFocusRequests, focusComposer] = useReducer((count: number) => count + 1, 0);

  useOpenThread(studentId, useIsFocused());
  useLayoutEffect(() => thread.open(), [thread]);
  useLayoutEffect(() => {
    if (isAttended) thread.placeDivider();
  }, [thread, isAttended]);
  useThreadLink(studentId);
  const typing = state.isOtherTyping ? t`${otherName} is typing…` : undefined;
  useAnnouncement(isAttended ? typing : undefined);
  // Said here, since a bubble would repeat it each time that it scrolled into view.
  const failed = queue.findLast(({ lane, failure }) => lane === studentId && failure);
  useAnnouncement(isAttended ? failed?.failure : undefined);

  const context = useMemo<BubbleContext>(
    () => ({
      studentId,
      counsellorId: role === "student" ? counsellor_id : id,
      otherName,
      showMenu: setMenuId,
      showOriginal: ({ seq }) =>
        thread.jumpTo(seq).catch((error) => toast.error(errorMessage(error))),
      openFile: setViewed,
      retry: (itemId) => outbox.retry(itemId),
      discard: (itemId) => outbox.discard(itemId),
    }),
    [studentId, role, counsellor_id, id, otherName, outbox, thread],
  );
  const rows = useMemo(() => {
    const queued = queue.filter(({ lane }) => lane === studentId);
    // While the place to open at is unknown, only what is waiting to be sent is shown.
    const shown = state.status === "ready" ? state : { ...state, messages: [], isDetached: false };
    return threadRows(shown, queued, { id, role });
  }, [state, queue, studentId, id, role]);
  const chosen = rows.find(({ key }) => key === menuId);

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

  function startReply(reply_to: Quote): void {
    inboxOf(account).drafts.change(studentId, { reply_to });
    setMenuId(undefined);
    focusComposer();
  }

  return (
    <View style={styles.fill}>
      {state.isOpen && rows.length > 0 ? (
        <MessageList
          key={`${state.landing.visit} ${state.status}`}
          ref={list}
          {...{ thread, state, rows, context, isAttended, menuId }}
        />
      ) : (
        <NoMessages state={state} isStudent={role === "student"} onRetry={() => thread.catchUp()} />
      )}
      <Stack row spread>
        {/* The line is always there, so that the list does not move as typing starts and stops. */}
        <Text variant="caption" color="muted" numberOfLines={1} aria-live="polite">
          {typing ?? "\u00A0"}
        </Text>
        {role === "counsellor" && (
          <NoReplyButton
            studentId={studentId}
            seenThrough={() => list.current?.seenThrough() ?? 0}
            onDone={() => hasMouse() && focusComposer()}
          />
        )}
      </Stack>
      {!readOnly && (
        <Composer
          context={context}
          focusRequests={focusRequests + ownFocusRequests}
          onQueued={() => list.current?.showLatest()}
        />
      )}
      {chosen?.kind === "message" && (
        <MessageMenu
          entry={chosen.entry}
          context={context}
          onReply={readOnly ? undefined : startReply}
          onClose={() => setMenuId(undefined)}
        />
      )}
      <FileViewer file={viewed} onClose={() => setViewed(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
