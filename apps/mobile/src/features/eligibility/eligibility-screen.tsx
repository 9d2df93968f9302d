import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import {
  BAND_MARGIN,
  GRADE_MARGIN,
  LONGEST_GAP_YEARS,
} from "@overseas/domain/eligibility/criteria";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { type ReactElement, useState } from "react";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { Heading } from "@/ui/heading";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { AssessmentCard } from "./assessment-card";
import { EligibilityPrompt } from "./eligibility-prompt";
import { GuidanceNote } from "./guidance-note";
import { AskCounsellorButton, TestPrepButton } from "./next-moves";
import { OutcomeCounts } from "./outcome-counts";
import { TrialPanel } from "./trial-panel";
import { useEligibility } from "./use-eligibility";
import { type Judged, useTrial } from "./use-trial";
import { summariseFacts } from "./wording";

export function EligibilityScreen(): ReactElement {
  const { t } = useLingui();
  const query = useEligibility();
  const saved = query.data?.qualification;
  return (
    <Screen
      wide
      title={t`Your eligibility`}
      subtitle={saved ? summariseFacts(saved) : undefined}
      back="/home"
      onRefresh={query.refetch}
      footer={saved && <Button label={t`See matching institutes`} href="/shortlist" />}
    >
      <QueryView query={query}>
        {({ qualification, items }) =>
          qualification ? (
            // Saving again ends a trial that began from the earlier figures.
            <Results key={qualification.updated_at} saved={{ facts: qualification, items }} />
          ) : (
            <EligibilityPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Results({ saved }: { saved: Judged }): ReactElement {
  const { t } = useLingui();
  const [trying, setTrying] = useState(false);
  const [tried, setTried] = useState<QualificationFacts | null>(null);
  const { trial, error } = useTrial(tried);
  const { facts, items } = trial ?? saved;
  const figures = summariseFacts(facts);
  const firstShortfall = saved.items.find(({ outcome }) => outcome !== "eligible")?.destination;
  const cards = items.map((assessment) => (
    <AssessmentCard
      key={assessment.destination}
      assessment={assessment}
      facts={facts}
      startsOpen={assessment.destination === firstShortfall}
    >
      <NextMoves assessment={assessment} />
    </AssessmentCard>
  ));

  function stopTrying(): void {
    setTrying(false);
    setTried(null);
  }

  return (
    <>
      {trying && <TrialPanel saved={saved.facts} onTry={setTried} onClose={stopTrying} />}
      {trial && <Banner tone="blue" text={t`If you had: ${figures}`} />}
      {!trial && error && (
        <Banner
          tone="red"
          text={t`We could not check those scores, so these are your saved results. Trying scores needs a connection.`}
        />
      )}
      <OutcomeCounts assessments={items} />
      {!trying && (
        <Stack row wrap gap="sm">
          <Button
            compact
            variant="secondary"
            icon={IconAdjustmentsHorizontal}
            label={t`Try other scores`}
            onPress={() => setTrying(true)}
          />
          <Button
            compact
            variant="secondary"
            label={t`Edit`}
            aria-label={t`Edit my qualifications`}
            href="/qualifications"
          />
        </Stack>
      )}
      <GuidanceNote />
      <Columns left={cards.slice(0, cards.length / 2)} right={cards.slice(cards.length / 2)} />
      <Card>
        <Heading>{t`How we decide`}</Heading>
        <Text variant="caption" color="muted">
          {t`Each bar is your figure, and its tick is the limit. Borderline means that you are up to ${GRADE_MARGIN} points or ${BAND_MARGIN} of an IELTS band short, or have no English test yet. More than that, or a gap of over ${LONGEST_GAP_YEARS} years, is not eligible. Each institute sets its own requirements.`}
        </Text>
        <AskCounsellorButton variant="secondary" />
      </Card>
    </>
  );
}

function NextMoves({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useLingui();
  const { destination, outcome } = assessment;
  const name = DESTINATION_NAMES[destination];
  return (
    <Stack gap="sm">
      <TestPrepButton assessment={assessment} />
      {outcome !== "eligible" && (
        <AskCounsellorButton destination={destination} variant="secondary" />
      )}
      <Button
        variant="plain"
        label={t`Open the ${name} guide`}
        href={`/destinations/${destination}`}
      />
    </Stack>
  );
}
