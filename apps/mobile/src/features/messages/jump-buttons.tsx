import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Thread } from "@overseas/client/messages/thread";
import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconChevronsDown from "@tabler/icons-react-native/IconChevronsDown";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { toast } from "sonner-native";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { IconButton } from "@/ui/icon-button";
import { space } from "@/ui/tokens";
import { useIsCramped } from "@/ui/use-is-cramped";

/** Below this width, in points of text, Mark read is an icon. */
const ROOM_FOR_WORDS = 375;

interface JumpButtonsProps {
  thread: Thread;
  unread: number;
  /** The reader has jumped over unread messages. */
  isUnreadAbove: boolean;
  isAtEnd: boolean;
  onShowLatest: () => void;
  /** Told how much of the list's foot the buttons hide, which grows with the text. */
  onCover: (height: number) => void;
}

/** Floats over a thread, on the side where there is more to read. */
export function JumpButtons({
  thread,
  unread,
  isUnreadAbove,
  isAtEnd,
  onShowLatest,
  onCover,
}: JumpButtonsProps): ReactElement {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const cramped = useIsCramped();
  const markRead = (): void => thread.markRead();
  const unreadButtons = unread > 0 && (
    <View style={styles.centred}>
      <Button
        compact
        icon={isUnreadAbove ? IconArrowUp : IconArrowDown}
        label={
          cramped
            ? t`${unread} new`
            : plural(unread, { one: "# new message", other: "# new messages" })
        }
        onPress={() => thread.showFirstUnread().catch((error) => toast.error(errorMessage(error)))}
        style={styles.shrinks}
      />
      {width / fontScale >= ROOM_FOR_WORDS ? (
        <Button compact variant="secondary" label={t`Mark read`} onPress={markRead} />
      ) : (
        <IconButton icon={IconChecks} label={t`Mark read`} onPress={markRead} />
      )}
    </View>
  );
  return (
    <>
      {isUnreadAbove && <View style={[styles.bar, styles.top]}>{unreadButtons}</View>}
      {!isAtEnd && (
        <View
          onLayout={({ nativeEvent }) => onCover(nativeEvent.layout.height)}
          style={[styles.bar, styles.bottom]}
        >
          {!isUnreadAbove && unreadButtons}
          <IconButton
            icon={IconChevronsDown}
            label={t`Go to the latest message`}
            onPress={onShowLatest}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  top: { top: space.sm },
  bottom: { bottom: 0, paddingBottom: space.sm },
  centred: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  shrinks: { flexShrink: 1 },
});
