import { useLingui } from "@lingui/react/macro";
import type { Moment } from "@overseas/domain/applications/moment";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import IconFile from "@tabler/icons-react-native/IconFile";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useUnreadIn } from "@/features/messages/use-thread";
import { Avatar } from "@/ui/avatar";
import { Flag } from "@/ui/flag";
import { formatCount } from "@/ui/format-count";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { type Action, Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { useIsCramped } from "@/ui/use-is-cramped";
import { applicationToOpen, matchedApplication } from "./row-subject";
import { dueTag, matchWords, pressingWords } from "./row-words";
import { studentName } from "./student-name";

/** How a student is opened: on a page of their own, or beside the list. */
export type StudentOpener = (link: { id: string; application_id?: string }) => Action;

interface StudentRowProps {
  student: StudentSummary;
  filter: StudentFilter;
  moment: Moment;
  opener: StudentOpener;
  selected: boolean;
  /** The Tab key skips the other rows, which the arrow keys reach. */
  isTabStop: boolean;
}

export function StudentRow({
  student,
  filter,
  moment,
  opener,
  selected,
  isTabStop,
}: StudentRowProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const cramped = useIsCramped();
  const unread = useUnreadIn(student);
  const { id, name_mark, pending_documents: pending } = student;

  const matched = matchedApplication(student, filter);
  const due = dueTag(student, moment);
  const caption = {
    variant: "caption",
    color: "muted",
    numberOfLines: cramped ? undefined : 1,
  } as const;

  return (
    <Touchable
      {...opener({ id, application_id: applicationToOpen(student, filter) })}
      aria-current={selected}
      tabIndex={isTabStop ? 0 : -1}
      style={[styles.row, selected && { backgroundColor: colors.blueTint }]}
    >
      {!cramped && <Avatar name={studentName(student)} />}
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="strong">
            {studentName(student)}
            {name_mark && <Text variant="caption" color="muted">{` ${name_mark}`}</Text>}
          </Text>
          <Stack row wrap gap="xs" style={styles.tags}>
            {unread > 0 && (
              <View role="img" aria-label={t`${unread} unread`}>
                <Tag icon={IconMessageCircle} tone="blue" label={formatCount(unread)} />
              </View>
            )}
            {pending > 0 && (
              <View role="img" aria-label={t`${pending} pending`}>
                <Tag icon={IconFile} tone="amber" label={formatCount(pending)} />
              </View>
            )}
            {due && <Tag {...due} />}
          </Stack>
        </View>
        <Text {...caption}>{pressingWords(student, moment)}</Text>
        {matched && (
          <Stack row gap="xs">
            <Flag destination={matched.institute.destination} width={16} />
            <Text {...caption} color="ink">
              {matchWords(matched, filter)}
            </Text>
          </Stack>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.control + space.xxs,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.tile,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  // The tags share the name's line, which leaves the whole of the next to what presses.
  nameLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.xs,
  },
  tags: { maxWidth: "100%" },
});
