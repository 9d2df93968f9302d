import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Outlook, Prospect } from "@overseas/domain/eligibility/prospects";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { closesThisMonth, describeIntake, describeSooner } from "@/features/destinations/wording";
import { BriefReasons, FullReasons } from "@/features/eligibility/assessment-reasons";
import { AskCounsellorButton, TestPrepButton } from "@/features/eligibility/next-moves";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { CostBar, CostNotes } from "@/features/guides/cost-bar";
import { CostParts } from "@/features/guides/cost-parts";
import { describeFirstYear } from "@/features/guides/prospect-wording";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { Well } from "@/ui/well";

const PRESSING = { variant: "captionStrong", color: "amber" } as const;

interface ProspectRowProps {
  studentId: string;
  prospect: Prospect;
  outlook: Outlook;
  /** The end of the scale that all the rows share. */
  max: number;
}

/** Shut, it gives the three answers and a line of reasons. Open, it explains them and leads on. */
export function ProspectRow({ studentId, prospect, outlook, max }: ProspectRowProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { guide, assessment, intake, sooner, standing } = prospect;
  const name = DESTINATION_NAMES[guide.destination];
  return (
    <View role="group" aria-label={name}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <Stack row gap="sm">
          <Flag destination={guide.destination} width={24} />
          <Stack row wrap spread fill gap="xxs">
            <Text variant="strong">{name}</Text>
            {assessment && <OutcomeTag outcome={assessment.outcome} />}
          </Stack>
          <Icon icon={open ? IconChevronUp : IconChevronDown} size={16} color="muted" />
        </Stack>
        <CostBar prospect={prospect} budget={outlook.budget} max={max} />
        <Stack row wrap spread gap="xxs">
          <Text variant="captionStrong" style={styles.cost}>
            {describeFirstYear(prospect)}
          </Text>
          <Text variant="caption" {...(closesThisMonth(intake, outlook.today) && PRESSING)}>
            {describeIntake(intake, outlook.today)}
          </Text>
        </Stack>
        {sooner && <Text variant="caption">{describeSooner(sooner)}</Text>}
        {/* A tick inside the bar says "partly" by itself. */}
        {(open || standing !== "partly") && (
          <CostNotes prospect={prospect} budget={outlook.budget} />
        )}
        {assessment && !open && <BriefReasons assessment={assessment} />}
      </Touchable>
      {open && (
        <Stack style={styles.details}>
          {assessment && <FullReasons assessment={assessment} />}
          <Well>
            <CostParts prospect={prospect} outlook={outlook} />
          </Well>
          <NextMoves studentId={studentId} prospect={prospect} />
        </Stack>
      )}
    </View>
  );
}

function NextMoves({
  studentId,
  prospect,
}: Pick<ProspectRowProps, "studentId" | "prospect">): ReactElement {
  const { t } = useLingui();
  const links = useGuideLinks(studentId);
  const isStudent = useProfile().role === "student";
  const { assessment } = prospect;
  const { destination } = prospect.guide;
  const name = DESTINATION_NAMES[destination];
  return (
    <Stack row wrap gap="sm">
      <Button
        compact
        variant="secondary"
        label={t`Open the ${name} guide`}
        href={links.guide(destination)}
      />
      {isStudent && (
        <>
          <Button
            compact
            variant="secondary"
            label={t`Find institutes`}
            href={{ pathname: "/shortlist", params: { destination } }}
          />
          {assessment && <TestPrepButton compact assessment={assessment} />}
          <AskCounsellorButton compact destination={destination} variant="secondary" />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: space.sm },
  cost: { marginEnd: space.sm },
  details: { paddingBottom: space.md },
});
