import { useLingui } from "@lingui/react/macro";
import { type Outlook, type Prospect, prospectOf } from "@overseas/domain/eligibility/prospects";
import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { intakeMonths } from "@/features/destinations/wording";
import { CheckEligibilityRow } from "@/features/eligibility/eligibility-prompt";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { Chip } from "@/ui/chip";
import { Flag } from "@/ui/flag";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { useReader } from "./use-reader";

export function DestinationListScreen(): ReactElement {
  const { t } = useLingui();
  const query = useGuidesAndRates();
  const { isStaff, studentId, eligibility, situation } = useReader();
  const links = useGuideLinks(studentId);
  const own = isStaff ? undefined : eligibility?.qualification;
  return (
    <Screen
      title={t`Destinations`}
      subtitle={t`Entry, costs, intakes and visas`}
      back={isStaff ? "/staff/more" : "/home"}
      onRefresh={query.refetch}
    >
      {own === null && <CheckEligibilityRow />}
      <Stack row wrap gap="sm">
        {own && <Chip label={t`Where can I go?`} href="/eligibility" />}
        <Chip label={t`Side by side`} href={links.compare([])} />
      </Stack>
      <QueryView query={query}>
        {({ guides, rates }) => (
          <RowGroup>
            {Object.values(guides).map((guide) => (
              <DestinationRow
                key={guide.destination}
                prospect={prospectOf(guide, { ...situation, rates })}
                level={situation.level}
                href={links.guide(guide.destination)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}

interface DestinationRowProps extends Pick<Outlook, "level"> {
  prospect: Prospect;
  href: Href;
}

function DestinationRow({
  prospect: { guide, assessment },
  level,
  href,
}: DestinationRowProps): ReactElement {
  return (
    <Row
      leading={<Flag destination={guide.destination} width={44} />}
      title={guide.name}
      subtitle={guide.tagline}
      href={href}
    >
      <Stack row wrap gap="xs">
        {assessment && <OutcomeTag outcome={assessment.outcome} />}
        <Tag label={intakeMonths(guide, level)} />
      </Stack>
    </Row>
  );
}
