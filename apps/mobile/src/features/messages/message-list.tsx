import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Thread } from "@overseas/client/messages/thread";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type Ref, useImperativeHandle, useState } from "react";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";
import { Button } from "@/ui/button";
import { formatDay } from "@/ui/format-date";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useNow } from "@/ui/use-now";
import { Bubble, type BubbleContext } from "./bubble";
import { JumpButtons } from "./jump-buttons";
import { RowCell } from "./row-cell";
import { firstUnreadSeq, type ThreadRow } from "./thread-rows";
import { useReadingPosition } from "./use-reading-position";

export interface MessageListHandle {
  showLatest: () => void;
  /** The seq up to which every message has been on screen. */
  seenThrough: () => number;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  thread: Thread;
  state: ThreadState;
  rows: ThreadRow[];
  context: BubbleContext;
  isAttended: boolean;
  /** The message whose menu is open. */
  menuId: string | undefined;
}

/** Mounts only the rows near the screen, so a long thread costs no more than a short one. */
export function MessageList({ ref, context, menuId, ...reading }: MessageListProps): ReactElement {
  const colors = useColors();
  const { thread, state, rows } = reading;
  const [buttonsHeight, setButtonsHeight] = useState(0);
  const { list, listProps, topSeq, isAtEnd, seenThrough, goToEnd } = useReadingPosition({
    ...reading,
    buttonsHeight,
  });
  useImperativeHandle(ref, () => ({ showLatest, seenThrough }));
  const isAtStart = topSeq <= (state.messages[1]?.seq ?? 0);
  const isUnreadAbove = state.unread > 0 && firstUnreadSeq(rows, state.readSeq) < topSeq;

  function showLatest(): void {
    thread.showLatest();
    goToEnd();
  }

  function drawRow({ item }: { item: ThreadRow }): ReactElement {
    if (item.kind === "day") return <DayLine at={item.at} />;
    if (item.kind === "divider") return <UnreadLine count={item.count} />;
    const { entry, startsGroup, endsGroup } = item;
    const isFound = entry.seq !== undefined && entry.seq === state.landing.seq;
    const foundRing = isFound ? "amber" : undefined;
    return (
      <Bubble
        {...{ entry, startsGroup, endsGroup, context }}
        ring={entry.id === menuId ? "blue" : foundRing}
      />
    );
  }

  return (
    <View style={[styles.frame, { borderColor: colors.hairline }]} testID="thread">
      <FlashList
        {...listProps}
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={drawRow}
        CellRendererComponent={RowCell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
        ListFooterComponent={
          state.isDetached ? <Edge end="newer" thread={thread} state={state} /> : null
        }
      />
      {/* As a header it would leave room for one new row to show, whose guessed height would move the rest. */}
      {isAtStart && state.paging.older && (
        <View style={styles.top}>
          <Edge end="older" thread={thread} state={state} />
        </View>
      )}
      <JumpButtons
        thread={thread}
        unread={state.unread}
        isUnreadAbove={isUnreadAbove}
        isAtEnd={isAtEnd && !state.isDetached}
        onShowLatest={showLatest}
        onCover={setButtonsHeight}
      />
    </View>
  );
}

function DayLine({ at }: { at: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={styles.day}>
      {formatDay(at, useNow())}
    </Text>
  );
}

function UnreadLine({ count }: { count: number }): ReactElement {
  const rule = [styles.rule, { backgroundColor: useColors().blue }];
  return (
    <View style={styles.divider}>
      <View style={rule} />
      <Text variant="captionStrong" color="blue">
        {plural(count, { one: "# unread message", other: "# unread messages" })}
      </Text>
      <View style={rule} />
    </View>
  );
}

/** The page beyond one end: on its way, or to be asked for again. */
function Edge({
  end,
  thread,
  state,
}: Pick<MessageListProps, "thread" | "state"> & { end: "older" | "newer" }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const label = end === "older" ? t`Load earlier messages` : t`Load later messages`;
  return (
    <View style={styles.edge}>
      {state.paging[end] === "loading" ? (
        <ActivityIndicator
          aria-label={t`Loading messages`}
          color={colors.muted}
          style={[styles.spinner, { backgroundColor: colors.well }]}
        />
      ) : (
        <View>
          <Button compact variant="secondary" label={label} onPress={() => void thread.load(end)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1 },
  day: { textAlign: "center", paddingTop: space.sm, paddingBottom: space.sm },
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  rule: { flex: 1, height: 1, opacity: 0.4 },
  edge: { minHeight: size.target, alignItems: "center", justifyContent: "center" },
  spinner: { padding: space.sm, borderRadius: radius.pill },
  top: { position: "absolute", top: space.sm, alignSelf: "center" },
});
