import { useLingui } from "@lingui/react/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import type { Outcome } from "@overseas/domain/eligibility/assessment";
import IconArrowsLeftRight from "@tabler/icons-react-native/IconArrowsLeftRight";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { resultFor, useEligibility } from "@/features/eligibility/use-eligibility";
import { Button } from "@/ui/button";
import { Flag } from "@/ui/flag";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { space } from "@/ui/tokens";
import { CheckEligibilityRow } from "./standing-card";
import { useGuides } from "@/features/destinations/use-guides";
import { intakeMonths } from "@/features/destinations/wording";

export function DestinationListScreen(): ReactElement {
  const { t } = useLingui();
  const query = useGuides();
  const eligibility = useEligibility().data;
  return (
    <Screen
      title={t`Destinations`}
      subtitle={t`Costs, visas and where you stand`}
      back="/home"
      onRefresh={query.refetch}
    >
      {eligibility?.qualification === null && <CheckEligibilityRow />}
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon={IconArrowsLeftRight}
          label={t`Compare`}
          href="/destinations/compare"
        />
        {eligibility?.qualification && (
          <Button
            compact
            variant="secondary"
            icon={IconChecklist}
            label={t`My eligibility`}
            href="/eligibility"
          />
        )}
      </Stack>
      <QueryView query={query}>
        {(guides) => (
          <RowGroup>
            {guides.map((guide) => (
              <DestinationRow
                key={guide.destination}
                guide={guide}
                outcome={resultFor(eligibility, guide.destination)?.outcome}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}

function DestinationRow({ guide, outcome }: { guide: Guide; outcome?: Outcome }): ReactElement {
  const { destination, name, tagline } = guide;
  return (
    <Row
      leading={<Flag destination={destination} width={44} />}
      title={name}
      subtitle={tagline}
      href={`/destinations/${destination}`}
    >
      <Stack row wrap gap="xs" style={styles.tags}>
        {outcome && <OutcomeTag outcome={outcome} />}
        <Tag label={intakeMonths(guide)} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: space.xs } });
