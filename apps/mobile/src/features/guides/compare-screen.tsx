import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_NAMES,
  DESTINATIONS,
  destinationSchema,
} from "@overseas/domain/destinations/destination";
import IconArrowsLeftRight from "@tabler/icons-react-native/IconArrowsLeftRight";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { levelLabel } from "@/features/eligibility/wording";
import { Chip } from "@/ui/chip";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Comparison } from "./comparison";
import { LevelChip } from "./level-chip";
import { useReader } from "./use-reader";

/** The choice lives in the address, as `?ids=uk,canada`, so that it can be linked to. */
function useChosen(): [Destination[], (destination: Destination) => void] {
  const named = new Set(String(useLocalSearchParams().ids).split(","));
  const chosen = [...named].flatMap((id) => destinationSchema.safeParse(id).data ?? []);
  function toggle(destination: Destination): void {
    const others = chosen.filter((each) => each !== destination);
    const next = others.length < chosen.length ? others : [...chosen, destination];
    router.setParams({ ids: next.join(",") });
  }
  return [chosen, toggle];
}

export function CompareScreen(): ReactElement {
  const { t } = useLingui();
  const query = useGuidesAndRates();
  const reader = useReader();
  const links = useGuideLinks(reader.studentId);
  const [chosen, toggle] = useChosen();
  return (
    <Screen
      wide
      title={t`Side by side`}
      subtitle={levelLabel(reader.situation.level)}
      back={links.all}
      action={<LevelChip reader={reader} />}
    >
      <Stack row wrap gap="sm" role="group" aria-label={t`Destinations to compare`}>
        {DESTINATIONS.map((destination) => (
          <Chip
            key={destination}
            label={DESTINATION_NAMES[destination]}
            selected={chosen.includes(destination)}
            onPress={() => toggle(destination)}
          />
        ))}
      </Stack>
      {chosen.length < 2 ? (
        <EmptyState
          icon={IconArrowsLeftRight}
          title={chosen.length === 0 ? t`Choose two destinations` : t`Choose one more`}
          message={t`See their entry marks, costs and work rights together.`}
        />
      ) : (
        <QueryView query={query}>
          {({ guides, rates }) => (
            <Comparison
              guides={chosen.map((id) => guides[id])}
              outlook={{ ...reader.situation, rates }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
