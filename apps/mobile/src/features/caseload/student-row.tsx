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
  const unread = useUnreadIn(student.id, student.unread_messages);
  const { id, name_mark, pending_documents: pending } = student;

  const words = pressingWords(student, moment);
  const matched = matchedApplication(student, filter);
  const match = matched && matchWords(matched, filter);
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
      style={[
        styles.row,
        !cramped && styles.oneLine,
        selected && { backgroundColor: colors.blueTint },
      ]}
    >
      {!cramped && <Avatar name={studentName(student)} />}
      <View style={!cramped && styles.words}>
        <Text variant="strong">
          {studentName(student)}
          {name_mark && <Text variant="caption" color="muted">{` ${name_mark}`}</Text>}
        </Text>
        <Text {...caption}>{words}</Text>
        {matched && (
          <Stack row gap="xs">
            <Flag destination={matched.institute.destination} width={16} />
            <Text {...caption} color="ink">
              {match}
            </Text>
          </Stack>
        )}
      </View>
      <Stack row wrap gap="xs" style={!cramped && styles.tags}>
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.tile,
    outlineOffset: -2,
  },
  oneLine: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, marginStart: space.md, marginEnd: space.xs },
  tags: { maxWidth: "42%", justifyContent: "flex-end" },
});
