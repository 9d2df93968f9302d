import { useLingui } from "@lingui/react/macro";
import type { Moment } from "@overseas/domain/applications/moment";
import { waitsOn } from "@overseas/domain/applications/step";
import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";
import type { Href } from "expo-router";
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
import { useIsCramped } from "@/ui/use-is-cramped";
import { dotted } from "../row-words";
import { markedName } from "../student-name";
import { itemTitle, whenWords } from "./due-words";

interface DueRowProps {
  item: AgendaItem;
  moment: Moment;
  actions: ReactNode;
}

function linkTo({ student, application }: AgendaItem): Href {
  return `/staff/students/${student.id}?application_id=${application.id}`;
}

function When({ item: { group, step }, words }: { item: AgendaItem; words: string }): ReactElement {
  return (
    <Stack row wrap gap="xs">
      {(group === "overdue" || group === "soon") && <DueTag step={step} />}
      {words !== "" && (
        <Text variant="caption" color="muted">
          {words}
        </Text>
      )}
    </Stack>
  );
}

/** For a wide window, in columns that line up down the list. */
export function DueTableRow({ item, moment, actions }: DueRowProps): ReactElement {
  const { group, step, application, student } = item;
  return (
    <Stack row style={styles.tableRow}>
      <Touchable href={linkTo(item)} style={[styles.link, styles.cells]}>
        <StepMark state={step.state} quiet={group === "quiet"} />
        <Text variant="strong" style={styles.title}>
          {itemTitle(item)}
        </Text>
        <Text style={styles.name}>{markedName(student)}</Text>
        <Stack row gap="sm" style={styles.place}>
          <Flag destination={application.institute.destination} width={20} />
          <Text variant="caption" color="muted" numberOfLines={2}>
            {dotted(application.institute.name, application.intake)}
          </Text>
        </Stack>
        <Text variant="caption" color="muted" style={styles.owner}>
          {ownerName(waitsOn(step))}
        </Text>
        <View style={styles.when}>
          <When item={item} words={whenWords(item, moment)} />
        </View>
      </Touchable>
      <View style={styles.actions}>{actions}</View>
    </Stack>
  );
}

/** For narrower windows: what and whose, then when and the buttons, on one line if they fit. */
export function DueRow({ item, moment, actions }: DueRowProps): ReactElement {
  const { t } = useLingui();
  const cramped = useIsCramped();
  const { group, step, application, student } = item;
  const words = dotted(whenWords(item, moment), step.owner === "counsellor" && t`your step`);
  return (
    <View style={styles.lines}>
      <Touchable href={linkTo(item)} style={[styles.link, styles.half]}>
        {!cramped && <StepMark state={step.state} quiet={group === "quiet"} />}
        <View style={styles.words}>
          <Text variant="strong">{itemTitle(item)}</Text>
          <Text variant="caption" color="muted" numberOfLines={cramped ? undefined : 1}>
            <Text variant="caption">{markedName(student)}</Text>
            {` · ${application.institute.name}`}
          </Text>
        </View>
      </Touchable>
      <Stack row wrap gap="xs" style={[styles.foot, styles.half]}>
        <View style={styles.timing}>
          <When item={item} words={words} />
        </View>
        {actions}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    outlineOffset: -2,
  },
  tableRow: { paddingVertical: 3 },
  cells: { flex: 1 },
  title: { flex: 7 },
  name: { flex: 4 },
  place: { flex: 6.5 },
  owner: { width: 82 },
  when: { flex: 4.2, minWidth: 150 },
  // The widest pair of buttons.
  actions: { width: 236, alignItems: "flex-end" },
  lines: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 6 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  words: { flex: 1 },
  foot: { justifyContent: "flex-end", paddingStart: space.xs },
  timing: { flexGrow: 1, maxWidth: "100%" },
});
