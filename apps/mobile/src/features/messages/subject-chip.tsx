import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Subject } from "@overseas/domain/messages/message";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "@/session/use-profile";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";

export function subjectName(about: Subject): string {
  return about.kind === "application" ? about.name : DESTINATION_NAMES[about.id];
}

/** Staff have no destination pages, so theirs is the student's eligibility for it. */
function hrefOf({ kind, id }: Subject, studentId: string, isStaff: boolean): Href {
  if (!isStaff) return kind === "application" ? `/applications/${id}` : `/destinations/${id}`;
  const section = kind === "application" ? `applications&application_id=${id}` : "profile";
  return `/staff/students/${studentId}?section=${section}`;
}

/** What a message is about, as a link to it. */
export function SubjectChip({
  about,
  studentId,
}: {
  about: Subject;
  studentId: string;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const name = subjectName(about);
  return (
    <Touchable
      href={hrefOf(about, studentId, useProfile().role === "counsellor")}
      aria-label={t`About ${name}`}
      hitSlop={space.sm}
      style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      {about.kind === "application" ? (
        <Icon icon={IconRoute} size={14} />
      ) : (
        <Flag destination={about.id} width={18} />
      )}
      <Text variant="captionStrong">{name}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
