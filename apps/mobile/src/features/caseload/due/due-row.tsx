import type { Moment } from "@overseas/domain/applications/moment";
import { waitsOn } from "@overseas/domain/applications/step";
import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DueTag } from "@/features/applications/steps/due-tag";
import { StepMark } from "@/features/applications/steps/step-mark";
import { ownerName } from "@/features/applications/steps/step-words";
import { Flag } from "@/ui/flag";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { dotted } from "../row-words";
import { markedName } from "../student-name";
import { itemTitle, whenWords } from "./due-words";

interface DueRowProps {
  item: AgendaItem;
  moment: Moment;
  /** In columns that line up down the list, instead of in lines. */
  inTable: boolean;
  actions: ReactNode;
}

export function DueRow({ item, moment, inTable, actions }: DueRowProps): ReactElement {
  const { group, step, application, student } = item;
  const href = {
    pathname: "/staff/students/[id]",
    params: { id: student.id, application_id: application.id },
  } as const;
  const owner = ownerName(waitsOn(step));
  const when = whenWords(item, moment);

  const mark = <StepMark state={step.state} quiet={group === "quiet"} />;
  const title = <Text variant="strong">{itemTitle(item)}</Text>;
  const tag = (group === "overdue" || group === "soon") && <DueTag step={step} />;
  const place = (
    <Stack row gap="sm" style={inTable && styles.place}>
      <Flag destination={application.institute.destination} width={inTable ? 20 : 16} />
      <Text variant="caption" color="muted">
        {dotted(application.institute.name, application.intake)}
      </Text>
    </Stack>
  );

  if (inTable) {
    return (
      <Stack row style={styles.tableRow}>
        <Touchable href={href} style={[styles.link, styles.cells]}>
          {mark}
          <View style={styles.title}>{title}</View>
          <Text style={styles.name}>{markedName(student)}</Text>
          {place}
          <Text variant="caption" color="muted" style={styles.owner}>
            {owner}
          </Text>
          <Stack row wrap gap="xs" style={styles.when}>
            {tag}
            <Text variant="caption" color="muted">
              {when}
            </Text>
          </Stack>
        </Touchable>
        <View style={styles.actions}>{actions}</View>
      </Stack>
    );
  }
  return (
    <View style={styles.lines}>
      <Touchable href={href} style={styles.link}>
        {mark}
        <View style={styles.words}>
          {title}
          <Text variant="caption">{dotted(markedName(student), owner)}</Text>
          {place}
        </View>
      </Touchable>
      <Stack row wrap gap="sm" style={styles.foot}>
        <Stack row wrap gap="xs" style={styles.timing}>
          {tag}
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </Stack>
        {actions}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    gap: space.md,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.tile,
    outlineOffset: -2,
  },
  tableRow: { paddingVertical: space.xxs },
  cells: { flex: 1, alignItems: "center" },
  title: { flex: 6 },
  name: { flex: 4 },
  place: { flex: 6 },
  owner: { width: 84 },
  when: { flex: 4.5 },
  actions: { width: 210, alignItems: "flex-end" },
  lines: { paddingVertical: 6 },
  words: { flex: 1 },
  foot: { justifyContent: "flex-end", paddingStart: space.xs },
  timing: { flexGrow: 1, flexBasis: 130 },
});
