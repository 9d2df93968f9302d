import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/ui/card";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { AssessmentAdvice } from "./assessment-advice";
import { CriteriaChart } from "./criteria-chart";
import { OUTCOME_LOOKS } from "./outcome-looks";
import { OutcomeTag } from "./outcome-tag";
import { summariseEligible } from "./wording";

interface AssessmentCardProps {
  assessment: Assessment;
  /** What it was worked out from. */
  facts: QualificationFacts;
  /** In place of the flag and name, on a page that already shows them. */
  title?: string;
  startsOpen?: boolean;
  /** Buttons, shown while the card is open. */
  children?: ReactNode;
}

/** Shut, it gives the outcome, why, and what would help. Open, it draws every criterion. */
export function AssessmentCard({
  assessment,
  facts,
  title,
  startsOpen = false,
  children,
}: AssessmentCardProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  const { destination, outcome, criteria } = assessment;
  const name = title ?? DESTINATION_NAMES[destination];
  const unmet = Object.values(criteria).filter((criterion) => criterion.outcome !== "eligible");
  const inBrief =
    unmet.length > 0 ? unmet.map(({ reason }) => reason) : [summariseEligible(assessment, facts)];
  return (
    <Card tone={OUTCOME_LOOKS[outcome].tone} aria-label={name}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <Stack row gap="sm">
          <Stack row wrap spread fill gap="sm">
            <Stack row style={styles.name}>
              {title === undefined && <Flag destination={destination} />}
              <Text variant="subheading">{name}</Text>
            </Stack>
            <OutcomeTag outcome={outcome} />
          </Stack>
          <Icon icon={open ? IconChevronUp : IconChevronDown} size={18} color="muted" />
        </Stack>
        {!open && (
          <Stack gap="xxs">
            {inBrief.map((reason) => (
              <Text key={reason} variant="caption" color="muted">
                {reason}
              </Text>
            ))}
          </Stack>
        )}
      </Touchable>
      {open && <CriteriaChart criteria={criteria} />}
      <AssessmentAdvice assessment={assessment} />
      {open && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding makes a thumb-sized target without making the card taller.
  toggle: {
    gap: space.sm,
    minHeight: size.target,
    padding: 10,
    margin: -10,
    borderRadius: radius.tile,
  },
  name: { flexShrink: 1 },
});
