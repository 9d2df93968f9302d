import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES, destinationSchema } from "@overseas/domain/destinations/destination";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AskCounsellorButton } from "@/features/eligibility/next-moves";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Flag } from "@/ui/flag";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { GuidePage } from "./guide-page";
import { useGuides } from "@/features/destinations/use-guides";

export function DestinationScreen(): ReactElement {
  const { t } = useLingui();
  const destination = destinationSchema.safeParse(useLocalSearchParams().id).data;
  const query = useGuides();
  const guide = query.data?.find((each) => each.destination === destination);
  if (!destination) {
    return (
      <Screen title={t`Destinations`} back="/destinations">
        <EmptyState icon={IconWorld} title={t`We do not cover that destination`}>
          <Button label={t`See all destinations`} href="/destinations" />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      wide
      title={guide?.name ?? DESTINATION_NAMES[destination]}
      subtitle={guide?.tagline}
      back="/destinations"
      action={<Flag destination={destination} width={60} />}
      onRefresh={query.refetch}
      footer={<AskCounsellorButton destination={destination} />}
    >
      <QueryView query={query}>{() => guide && <GuidePage guide={guide} />}</QueryView>
    </Screen>
  );
}
