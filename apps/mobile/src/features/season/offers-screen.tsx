import { plural, t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { daysUntil, type Moment } from "@overseas/domain/applications/moment";
import { isUndecided, offerStep } from "@overseas/domain/applications/offer";
import IconMailOpened from "@tabler/icons-react-native/IconMailOpened";
import type { ReactElement } from "react";
import { heldOffers } from "@/features/applications/offers/held-offers";
import { ClockNote } from "@/features/applications/steps/clock-note";
import { useApplications } from "@/features/applications/use-applications";
import { useMoment } from "@/features/applications/use-moment";
import { describeExtras, describeRates } from "@/features/destinations/cost-wording";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { ShareButton } from "@/ui/share-button";
import { Text } from "@/ui/text";
import { OfferComparison } from "./offer-comparison";
import { compareOffers } from "./offer-facts";
import { offersAsText } from "./offers-as-text";
import { useCounsellorName } from "./use-counsellor-name";

function firstReply(offers: Application[], moment: Moment): string | undefined {
  const [first] = offers
    .filter(isUndecided)
    .flatMap((application) => offerStep(application, "reply")?.due_on ?? [])
    .sort();
  if (!first) return undefined;
  const days = daysUntil(first, moment);
  if (days < 0) return t`A reply is overdue`;
  return plural(days, {
    0: "First reply due today",
    one: "First reply due tomorrow",
    other: "First reply due in # days",
  });
}

export function OffersScreen(): ReactElement {
  const moment = useMoment();
  const counsellor = useCounsellorName();
  const query = useApplications(useProfile().id);
  const prices = useGuidesAndRates();
  const offers = heldOffers(query.data ?? []);
  const compared = prices.data ? compareOffers(offers, prices.data, moment) : [];
  const smallPrint = prices.data
    ? `${describeRates(prices.data.rates, new Date(moment.at))} ${describeExtras()}`
    : "";

  const comparison = (
    <>
      <OfferComparison offers={compared} />
      {offers.some(({ status }) => status === "offer_received") && (
        <Text variant="caption" color="muted">
          {t`${counsellor} sees what you choose or decline, and then tells the institute.`}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {smallPrint}
      </Text>
      <ClockNote steps={offers.flatMap(({ steps }) => steps)} />
    </>
  );

  return (
    <Screen
      wide={offers.length > 3}
      title={t`Your offers`}
      subtitle={firstReply(offers, moment)}
      back="/applications"
      action={
        compared.length > 0 && (
          <ShareButton
            label={t`Share your offers`}
            text={() => offersAsText(compared, smallPrint)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() =>
          offers.length > 0 ? (
            <QueryView query={prices}>{() => comparison}</QueryView>
          ) : (
            <EmptyState
              icon={IconMailOpened}
              title={t`No offers to compare`}
              message={t`Each offer appears here as it arrives, with what its first year costs.`}
            >
              <Button label={t`See my applications`} href="/applications" />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
