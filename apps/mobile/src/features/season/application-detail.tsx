import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isUndecided } from "@overseas/domain/applications/offer";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconScale from "@tabler/icons-react-native/IconScale";
import type { ReactElement } from "react";
import { heldOffers } from "@/features/applications/offers/held-offers";
import { OfferCard } from "@/features/applications/offers/offer-card";
import { otherTries, OtherTryRow } from "@/features/applications/other-tries";
import { courseLine } from "@/features/applications/status-words";
import { Timeline } from "@/features/applications/timeline/timeline";
import { useSeenMark } from "@/features/applications/use-seen-mark";
import { useOfferLetters } from "@/features/documents/offer-letters";
import { RelatedDocumentsRow } from "@/features/documents/related-documents-row";
import { Button } from "@/ui/button";
import { Columns } from "@/ui/columns";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { ChoiceButtons } from "./choice-buttons";
import { StandingCard } from "./standing-card";
import { StudentSteps } from "./student-steps";

interface ApplicationDetailProps {
  application: Application;
  /** The student's applications, among which are this one's other tries and rival offers. */
  all: Application[];
  onRefresh: () => Promise<unknown>;
}

export function ApplicationDetail({
  application,
  all,
  onRefresh,
}: ApplicationDetailProps): ReactElement {
  const { t } = useLingui();
  const seen_seq = useSeenMark(application);
  const letters = useOfferLetters();
  const offers = heldOffers(all);

  const present = (
    <>
      <StandingCard application={application} />
      <StudentSteps application={application} />
      <OfferCard application={application}>
        <letters.Link application={application} />
      </OfferCard>
      <ChoiceButtons application={application} />
    </>
  );
  const record = (
    <>
      <Timeline application={{ ...application, seen_seq }} />
      <RowGroup>
        {offers.includes(application) && (
          <Row
            icon={IconScale}
            title={offers.length > 1 ? t`Compare offers` : t`What the first year costs`}
            href="/offers"
          />
        )}
        <RelatedDocumentsRow application={application} />
        {otherTries(application, all).map((other) => (
          <OtherTryRow
            key={other.id}
            application={application}
            other={other}
            href={`/applications/${other.id}`}
          />
        ))}
      </RowGroup>
      <Button
        variant={isUndecided(application) ? "secondary" : "primary"}
        icon={IconMessageCircle}
        label={t`Ask about this application`}
        href={`/messages?application_id=${application.id}`}
      />
    </>
  );

  return (
    <Screen
      wide
      title={application.institute.name}
      subtitle={courseLine(application)}
      back="/applications"
      onRefresh={onRefresh}
    >
      <Columns left={present} right={record} />
    </Screen>
  );
}
