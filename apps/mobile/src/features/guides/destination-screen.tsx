import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES, destinationSchema } from "@overseas/domain/destinations/destination";
import { prospectOf } from "@overseas/domain/eligibility/prospects";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { AskCounsellorButton } from "@/features/eligibility/next-moves";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { ShareButton } from "@/ui/share-button";
import { GuidePage } from "./guide-page";
import { guideText } from "./guide-text";
import { useReader } from "./use-reader";

export function DestinationScreen(): ReactElement {
  const { t } = useLingui();
  const destination = destinationSchema.safeParse(useLocalSearchParams().id).data;
  const query = useGuidesAndRates();
  const reader = useReader();
  const links = useGuideLinks(reader.studentId);
  if (!destination) {
    return (
      <Screen title={t`Destinations`} back={links.all}>
        <EmptyState icon={IconWorld} title={t`We do not cover that destination`}>
          <Button label={t`See all destinations`} href={links.all} />
        </EmptyState>
      </Screen>
    );
  }
  const guide = query.data?.guides[destination];
  const outlook = query.data && { ...reader.situation, rates: query.data.rates };
  const view = guide && outlook && { prospect: prospectOf(guide, outlook), outlook, reader };
  return (
    <Screen
      wide
      title={guide?.name ?? DESTINATION_NAMES[destination]}
      subtitle={guide?.tagline}
      back={links.all}
      action={
        view && (
          <ShareButton
            label={t`Share this summary`}
            text={() => guideText(view.prospect, view.outlook)}
          />
        )
      }
      onRefresh={query.refetch}
      footer={!reader.isStaff && <AskCounsellorButton destination={destination} />}
    >
      <QueryView query={query}>{() => view && <GuidePage key={destination} {...view} />}</QueryView>
    </Screen>
  );
}
