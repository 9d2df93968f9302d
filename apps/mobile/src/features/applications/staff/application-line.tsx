import { plural, t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { standingMoves } from "@overseas/domain/applications/history";
import { daysSince, type Moment } from "@overseas/domain/applications/moment";
import type { Step } from "@overseas/domain/applications/step";
import { agendaOf, awaitsChoice } from "@overseas/domain/applications/urgency";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Flag } from "@/ui/flag";
import { formatDate } from "@/ui/format-date";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { StatusLine } from "../status-line";
import { choiceName, courseLine } from "../status-words";
import { DueTag } from "../steps/due-tag";
import { dueWords } from "../steps/step-words";
import { useMoment } from "../use-moment";

function whatIsNext(step: Step, application: Application): string {
  const { text, owner, state, usual_for } = step;
  const choice = step.kind === "reply" ? choiceName(application) : undefined;
  if (state === "claimed") return choice ?? t`Confirm: ${text}`;
  if (awaitsChoice(step, application)) return t`Deposit, if chosen`;
  if (usual_for && owner === "institute") return t`With the institute`;
  return usual_for && owner === "visa_office" ? t`With the visa office` : text;
}

/** The step's date, or how long it has waited, or with no step the day of the last move. */
function when(step: Step | undefined, { events }: Application, moment: Moment): string {
  if (step && !step.due_on) {
    return plural(daysSince(step.since, moment), {
      0: "since today",
      one: "for # day",
      other: "for # days",
    });
  }
  const day = step?.due_on ?? standingMoves(events).at(-1)?.at;
  return day ? formatDate(day) : "";
}

interface ApplicationLineProps {
  application: Application;
  selected: boolean;
  onPress: () => void;
}

/** An application across one line of a desk's window. */
export function ApplicationLine({
  application,
  selected,
  onPress,
}: ApplicationLineProps): ReactElement {
  const colors = useColors();
  const moment = useMoment();
  const { institute } = application;
  const steps = agendaOf([application], moment, "counsellor").map((item) => item.step);
  // An undated claim must not hide a date that falls this week.
  const due = steps.find((each) => dueWords(each, moment.today));
  const step = due ?? steps[0];
  return (
    <Touchable
      aria-current={selected}
      onPress={onPress}
      style={[styles.line, selected && { backgroundColor: colors.blueTint }]}
    >
      <Stack row gap="sm" style={styles.institute}>
        <Flag destination={institute.destination} width={22} />
        <Text variant="strong" numberOfLines={2}>
          {institute.name}
        </Text>
      </Stack>
      <Text variant="caption" color="muted" numberOfLines={2} style={styles.course}>
        {courseLine(application)}
      </Text>
      <View style={styles.status}>
        <StatusLine application={application} />
      </View>
      <Text variant="caption" color="muted" numberOfLines={2} style={styles.next}>
        {step && whatIsNext(step, application)}
      </Text>
      <View style={styles.when}>
        {due ? (
          <DueTag step={{ due_on: due.due_on, due_time: null }} />
        ) : (
          <Text variant="caption" color="muted">
            {when(step, application, moment)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.tile,
  },
  institute: { flex: 15 },
  course: { flex: 14 },
  next: { flex: 10 },
  status: { minWidth: 176 },
  when: { minWidth: 104, alignItems: "flex-end" },
});
