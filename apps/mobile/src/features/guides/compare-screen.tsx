import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_NAMES,
  DESTINATIONS,
  destinationSchema,
} from "@overseas/domain/destinations/destination";
import { TARGET_LEVELS, type TargetLevel } from "@overseas/domain/eligibility/target-level";
import IconArrowsLeftRight from "@tabler/icons-react-native/IconArrowsLeftRight";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { Chip } from "@/ui/chip";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Comparison } from "./comparison";
import { useGuides } from "@/features/destinations/use-guides";
import { USUAL_LEVEL } from "@/features/destinations/wording";

const MOST_COMPARED = 3;

/** The choice lives in the address, as `?ids=uk,canada`, so that it can be linked to. */
function useChosen(): [Destination[], (destination: Destination) => void] {
  const named = new Set(String(useLocalSearchParams().ids).split(","));
  const chosen = [...named]
    .flatMap((id) => destinationSchema.safeParse(id).data ?? [])
    .slice(0, MOST_COMPARED);
  function toggle(destination: Destination): void {
    const others = chosen.filter((each) => each !== destination);
    const next = others.length < chosen.length ? others : [...chosen, destination];
    router.setParams({ ids: next.join(",") });
  }
  return [chosen, toggle];
}

export function CompareScreen(): ReactElement {
  const { t } = useLingui();
  const query = useGuides();
  const eligibility = useEligibility().data;
  const [chosen, toggle] = useChosen();
  const [pickedLevel, setPickedLevel] = useState<TargetLevel>();
  const ownLevel = eligibility?.qualification?.target_level;
  const level = pickedLevel ?? ownLevel ?? USUAL_LEVEL;
  return (
    <Screen
      title={t`Compare`}
      subtitle={t`Two or three destinations, side by side`}
      back="/destinations"
    >
      <Stack row wrap gap="sm" role="group" aria-label={t`Destinations to compare`}>
        {DESTINATIONS.map((destination) => (
          <Chip
            key={destination}
            label={DESTINATION_NAMES[destination]}
            selected={chosen.includes(destination)}
            disabled={chosen.length === MOST_COMPARED && !chosen.includes(destination)}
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
        <>
          <Stack gap="xs">
            <Text aria-hidden variant="captionStrong">{t`Level of study`}</Text>
            <ChipGroup
              wrap
              label={t`Level of study`}
              options={TARGET_LEVELS.map((value) => ({ value, label: shortLevelLabel(value) }))}
              value={level}
              onChange={setPickedLevel}
            />
          </Stack>
          <QueryView query={query}>
            {(guides) => (
              <Comparison
                guides={chosen.flatMap((id) =>
                  guides.filter(({ destination }) => destination === id),
                )}
                level={level}
                results={eligibility && level === ownLevel ? eligibility.items : []}
              />
            )}
          </QueryView>
          <Text
            variant="caption"
            color="muted"
          >{t`Each sum is in its destination's own currency.`}</Text>
        </>
      )}
    </Screen>
  );
}
