import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_NAMES,
  DESTINATIONS,
} from "@overseas/domain/destinations/destination";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useGuides } from "@/features/destinations/use-guides";
import { intakeMonths } from "@/features/destinations/wording";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { resultFor, useEligibility } from "@/features/eligibility/use-eligibility";
import { Card } from "@/ui/card";
import { Carousel } from "@/ui/carousel";
import { Flag } from "@/ui/flag";
import { IconButton } from "@/ui/icon-button";
import { Section } from "@/ui/section";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

/** Home's section. Names and flags need no server, so it draws at once and fills in. */
export function DestinationCarousel(): ReactElement {
  const { t } = useLingui();
  const guides = useGuides().data;
  const eligibility = useEligibility().data;

  function renderCard(destination: Destination): ReactElement {
    const guide = guides?.find((each) => each.destination === destination);
    const result = resultFor(eligibility, destination);
    return (
      <Card href={`/destinations/${destination}`} style={styles.card}>
        <Flag destination={destination} width={42} />
        <Stack fill gap="xxs">
          <Text variant="subheading">{DESTINATION_NAMES[destination]}</Text>
          <Text variant="caption" color="muted">
            {guide ? intakeMonths(guide, eligibility?.qualification?.target_level) : " "}
          </Text>
        </Stack>
        {result && <OutcomeTag outcome={result.outcome} />}
      </Card>
    );
  }

  return (
    <Section
      title={t`Destinations`}
      action={
        <IconButton
          variant="plain"
          icon={IconArrowRight}
          label={t`All destinations`}
          href="/destinations"
        />
      }
    >
      <Carousel
        label={t`Destinations`}
        data={DESTINATIONS}
        keyOf={(destination) => destination}
        renderItem={renderCard}
        itemWidth={160}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: space.sm } });
