import { useLingui } from "@lingui/react/macro";
import { isDrawable } from "@overseas/domain/eligibility/prospects";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { describeSooner, formatPeriod, whenToApply } from "@/features/destinations/wording";
import { BriefReasons } from "@/features/eligibility/assessment-reasons";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { levelLabel, summariseFacts } from "@/features/eligibility/wording";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { CostBar, CostNotes, CostScale, costScaleEnd } from "./cost-bar";
import type { GuideView, SectionName } from "./guide-section";
import { LevelChip } from "./level-chip";
import { describeFirstYear } from "./prospect-wording";

interface AnswerProps {
  question: string;
  answer: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

function Answer({ question, answer, onPress, children }: AnswerProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.part}>
      <Stack row gap="xs">
        <Stack row wrap spread fill gap="xxs">
          <Text variant="strong">{question}</Text>
          {typeof answer === "string" ? <Text variant="subheading">{answer}</Text> : answer}
        </Stack>
        <Icon icon={IconChevronRight} size={18} color="muted" />
      </Stack>
      {children}
    </Touchable>
  );
}

interface AnswerCardProps extends GuideView {
  onOpen: (section: SectionName) => void;
}

/** The three answers for this reader. Each opens the section that explains it. */
export function AnswerCard({ prospect, outlook, reader, onOpen }: AnswerCardProps): ReactElement {
  const { t } = useLingui();
  const { guide, assessment, intake, sooner, cost } = prospect;
  const { level, budget } = outlook;
  const facts = assessment && reader.eligibility?.qualification;
  const { min_grade_pct, min_ielts } = guide.entry.thresholds[level];
  const band = min_ielts.toFixed(1);
  const max = costScaleEnd([prospect], budget);
  return (
    <RowGroup>
      <Stack row style={styles.top}>
        <Flag destination={guide.destination} />
        <Text variant="caption" color="muted" style={styles.facts}>
          {facts ? summariseFacts(facts) : levelLabel(level)}
        </Text>
        <LevelChip reader={reader} />
      </Stack>
      <Answer
        question={t`Can I get in?`}
        answer={assessment && <OutcomeTag outcome={assessment.outcome} />}
        onPress={() => onOpen("entry")}
      >
        {assessment ? (
          <BriefReasons assessment={assessment} />
        ) : (
          <Text
            variant="caption"
            color="muted"
          >{t`Typically with ${min_grade_pct}% and IELTS ${band}`}</Text>
        )}
        {assessment?.advice ? <Text variant="caption">{assessment.advice}</Text> : null}
      </Answer>
      <Answer
        question={t`Can we pay?`}
        answer={describeFirstYear(prospect)}
        onPress={() => onOpen("costs")}
      >
        {isDrawable(cost) && <CostScale budget={budget} max={max} />}
        <CostBar prospect={prospect} budget={budget} max={max} />
        <CostNotes prospect={prospect} budget={budget} />
      </Answer>
      <Answer
        question={t`When can I start?`}
        answer={intake && formatPeriod(intake.starts)}
        onPress={() => onOpen("intakes")}
      >
        <Text variant="caption" color="muted">
          {whenToApply(intake)}
        </Text>
        {sooner && <Text variant="caption">{describeSooner(sooner)}</Text>}
      </Answer>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  top: { paddingVertical: space.sm },
  facts: { flex: 1 },
  part: { gap: space.xxs, paddingVertical: space.md },
});
