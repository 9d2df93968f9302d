import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Subject } from "@overseas/domain/messages/message";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useApplications } from "@/features/applications/use-applications";
import { useProfile } from "@/session/use-profile";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";

export function subjectName(about: Subject): string {
  if (about.kind === "destination") return DESTINATION_NAMES[about.id];
  return about.course ? `${about.name} · ${about.course}` : about.name;
}

function hrefOf({ kind, id }: Subject, studentId: string, isStaff: boolean): Href {
  if (kind === "destination") return isStaff ? `/staff/destinations/${id}` : `/destinations/${id}`;
  return isStaff
    ? `/staff/students/${studentId}?section=applications&application_id=${id}`
    : `/applications/${id}`;
}

/** What a message is about, as a link to it for as long as it exists. */
export function SubjectChip({
  about,
  studentId,
}: {
  about: Subject;
  studentId: string;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const isStaff = useProfile().role === "counsellor";
  const { data: applications, isStale } = useApplications(studentId);
  const application = applications?.find(({ id }) => id === about.id);
  const name = subjectName({ ...(application && { course: application.course }), ...about });
  const look = [styles.chip, { backgroundColor: colors.card, borderColor: colors.hairline }];

  if (about.kind === "application" && !application) {
    return (
      <View style={look}>
        <Icon icon={IconRoute} size={14} color="muted" />
        <Text variant="caption" color="muted">
          {applications && !isStale ? t`${name} (discarded)` : name}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      // A plain link to another section of the page that holds the thread would leave no way back.
      onPress={() => router.push(hrefOf(about, studentId, isStaff))}
      aria-label={t`About ${name}`}
      hitSlop={space.sm}
      style={look}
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
