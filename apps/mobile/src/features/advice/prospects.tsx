import { useLingui } from "@lingui/react/macro";
import { assess } from "@overseas/domain/eligibility/assess";
import {
  BAND_MARGIN,
  GRADE_MARGIN,
  LONGEST_GAP_YEARS,
} from "@overseas/domain/eligibility/criteria";
import { rankProspects } from "@overseas/domain/eligibility/prospects";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { type ReactElement, type ReactNode, useState } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { TrialPanel } from "@/features/eligibility/trial-panel";
import { useTrial } from "@/features/eligibility/use-trial";
import { costSmallPrint, outcomeSmallPrint } from "@/features/guides/prospect-wording";
import { Chip } from "@/ui/chip";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ProspectList, type ProspectListProps } from "./prospect-list";

/** Side by side opens on the best few. */
const FIRST_COMPARED = 3;

export interface Answered extends ProspectListProps {
  facts: QualificationFacts;
}

interface ProspectsProps extends Answered {
  /** Chips for what only the student may change. */
  before?: ReactNode;
  after?: ReactNode;
}

/** Where a student can go, with their saved figures or others. They and their counsellor see the same. */
export function Prospects({ facts, before, after, ...list }: ProspectsProps): ReactElement {
  const { t } = useLingui();
  const [isTrying, setTrying] = useState(false);
  const links = useGuideLinks(list.studentId);
  const best = rankProspects(Object.values(list.guides), list.outlook)
    .slice(0, FIRST_COMPARED)
    .map(({ guide }) => guide.destination);
  return (
    <>
      {isTrying ? (
        <TrialPanel saved={facts} onClose={() => setTrying(false)}>
          {(tried) => <TriedProspects {...list} facts={tried} />}
        </TrialPanel>
      ) : (
        <>
          <Stack row wrap gap="sm">
            {before}
            <Chip label={t`Side by side`} href={links.compare(best)} />
            <Chip label={t`Try other scores`} onPress={() => setTrying(true)} />
            {after}
          </Stack>
          <ProspectList {...list} />
        </>
      )}
      <Text variant="caption" color="muted">
        {costSmallPrint(list.outlook)}
      </Text>
      <Text variant="caption" color="muted">
        {outcomeSmallPrint()}{" "}
        {t`Up to ${GRADE_MARGIN} points or ${BAND_MARGIN} of an IELTS band short, or with no English test yet, is borderline. More than that, or a gap of over ${LONGEST_GAP_YEARS} years, rules a destination out.`}
      </Text>
    </>
  );
}

/** The server's answer stands. Until it comes, and offline, the same rule runs on the stored guides. */
function TriedProspects({ facts, outlook, ...list }: Answered): ReactElement {
  const assessments =
    useTrial(facts).data ??
    Object.values(list.guides).map((guide) => assess(facts, guide, outlook.today));
  return (
    <ProspectList
      {...list}
      outlook={{ ...outlook, level: facts.target_level, assessments, facts }}
    />
  );
}
