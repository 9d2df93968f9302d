import { useLingui } from "@lingui/react/macro";
import { differenceInHours } from "date-fns/differenceInHours";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DELIVERY_LOOKS } from "@/features/messages/delivery-looks";
import { Avatar } from "@/ui/avatar";
import { formatCount } from "@/ui/format-count";
import { daysFromToday, formatDate, formatElapsed } from "@/ui/format-date";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { type Action, Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { useIsCramped } from "@/ui/use-is-cramped";
import type { InboxRow } from "./inbox-rows";

/** More than any row shows, and as much as a screen reader should have to hear. */
const PREVIEW_LENGTH = 160;

interface ThreadRowProps extends Action {
  row: InboxRow;
  name: string;
  /** Tells namesakes apart. */
  mark: string | null | undefined;
  now: Date;
  selected: boolean;
  tabIndex: 0 | -1;
}

/** "40 min" within a day, "Tue" within a week, and then the date. */
function ageOf(instant: string, now: Date): string {
  if (differenceInHours(now, parseISO(instant)) < 24) return formatElapsed(instant, now);
  return daysFromToday(instant, now) > -7
    ? format(parseISO(instant), "EEE")
    : formatDate(instant, now);
}

export function ThreadRow({
  row,
  name,
  mark,
  now,
  selected,
  ...control
}: ThreadRowProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const cramped = useIsCramped();
  const { last, unread, waitingSince } = row;
  const draft = last?.state === "failed" ? undefined : row.draft;
  const look = !draft && last?.state ? DELIVERY_LOOKS[last.state] : undefined;
  const age = last && ageOf(last.at, now);
  const wait = waitingSince && formatElapsed(waitingSince, now);
  const author = look && (last?.formerName ?? t`You`);
  const prefix = draft ? t`Draft` : author;
  const line = (draft ?? last?.line)?.slice(0, PREVIEW_LENGTH);
  // A wait as old as the last message is said once: by the age while it is unread, and then by the tag.
  const isWaitShown = wait !== null && (unread === 0 || wait !== age);

  return (
    <Touchable
      {...control}
      testID="inbox-row"
      aria-current={selected}
      style={[styles.row, selected && { backgroundColor: colors.blueTint }]}
    >
      {!cramped && <Avatar name={name} />}
      <View style={styles.words}>
        <Stack row spread gap="sm" wrap={cramped}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
            {mark ? <Text variant="caption" color="muted">{` ${mark}`}</Text> : null}
          </Text>
          <Text variant="caption" color="muted" style={styles.whole}>
            {isWaitShown && wait === age ? "" : age}
          </Text>
        </Stack>
        <Stack row spread gap="sm" wrap={cramped} style={styles.second}>
          <Text variant="caption" color={unread > 0 ? "ink" : "muted"} numberOfLines={1}>
            {prefix ? (
              <Text variant="caption" color={draft ? "amber" : "muted"}>{`${prefix}: `}</Text>
            ) : null}
            {line}
          </Text>
          <Stack row gap="xs" style={styles.whole}>
            {look && <Icon icon={look.icon} size={14} color={look.tone} />}
            {look && (
              <Text variant="caption" color={look.tone}>
                {t(look.word)}
              </Text>
            )}
            {isWaitShown && (
              <View role="img" aria-label={t`waiting ${wait}`}>
                <Tag tone="amber" label={wait} />
              </View>
            )}
            {unread > 0 && (
              <View role="img" aria-label={t`${unread} unread`}>
                <Tag tone="blue" label={formatCount(unread)} />
              </View>
            )}
          </Stack>
        </Stack>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.control,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
  name: { minWidth: 0 },
  second: { minHeight: space.xl },
  whole: { flexShrink: 0 },
});
