import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Thread } from "@overseas/client/messages/thread";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import { FlashList } from "@shopify/flash-list";
import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import { type ReactElement, type Ref, useImperativeHandle } from "react";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";
import { Button } from "@/ui/button";
import { formatDay } from "@/ui/format-date";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useNow } from "@/ui/use-now";
import { Bubble, type BubbleContext } from "./bubble";
import type { ThreadRow } from "./thread-rows";
import { useReadingPosition } from "./use-reading-position";

export interface MessageListHandle {
  goToEnd: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  thread: Thread;
  state: ThreadState;
  rows: ThreadRow[];
  context: BubbleContext;
  isAttended: boolean;
}

/** Mounts only the rows near the screen, so a long thread costs no more than a short one. */
export function MessageList({ ref, context, ...reading }: MessageListProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { thread, state, rows } = reading;
  const { list, listProps, isAtStart, isAtEnd, goToEnd } = useReadingPosition(reading);
  useImperativeHandle(ref, () => ({ goToEnd }));

  function showLatest(): void {
    thread.showLatest();
    goToEnd();
  }

  function drawRow({ item }: { item: ThreadRow }): ReactElement {
    if (item.kind === "day") return <DayLine at={item.at} />;
    if (item.kind === "divider") return <UnreadLine count={item.count} />;
    const { entry, startsGroup, endsGroup } = item;
    const isFound = entry.seq !== undefined && entry.seq === state.landing.seq;
    return <Bubble {...{ entry, startsGroup, endsGroup, isFound, context }} />;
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
      {(!isAtEnd || state.isDetached) && (
        <View style={[styles.floating, state.unread > 0 && styles.centred]}>
          {state.unread > 0 ? (
            <Button
              compact
              icon={IconArrowDown}
              label={plural(state.unread, { one: "# new message", other: "# new messages" })}
              onPress={showLatest}
            />
          ) : (
            <IconButton
              icon={IconArrowDown}
              label={t`Go to the latest message`}
              onPress={showLatest}
            />
          )}
        </View>
      )}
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
  floating: { position: "absolute", right: 0, bottom: space.sm, pointerEvents: "box-none" },
  centred: { left: 0, flexDirection: "row", justifyContent: "center" },
});
