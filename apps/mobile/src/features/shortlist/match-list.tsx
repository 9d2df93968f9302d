import { useLingui } from "@lingui/react/macro";
import { isFinal } from "@overseas/domain/applications/status";
import { firstYearCost } from "@overseas/domain/destinations/first-year-cost";
import type { ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { useApplications } from "@/features/applications/use-applications";
import { describeExtras, describeRates } from "@/features/destinations/cost-wording";
import type { GuidesAndRates } from "@/features/destinations/use-guides";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { useSteady } from "@/ui/use-steady";
import { MatchCard } from "./match-card";

interface MatchListProps {
  studentId: string;
  items: ShortlistItem[];
  content: GuidesAndRates;
  /** Says what the scores are. */
  note: string;
}

export function MatchList({
  studentId,
  items,
  content: { guides, rates },
  note,
}: MatchListProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const isDemo = Boolean(useSettings()?.demo);
  const today = useNow();
  const open = useApplications(studentId).data?.filter(({ status }) => !isFinal(status));
  const [applyingTo, setApplyingTo] = useState<ShortlistItem>();
  // A card that is no longer saved keeps its place for a moment, so a second tap removes no other.
  const shown = useSteady(items).map(
    (held) => items.find(({ id }) => id === held.id) ?? { ...held, saved: false },
  );

  /** Staff are on the student's page already, so only its section changes. */
  function openApplication(id: string): void {
    if (isStaff) router.setParams({ section: "applications", application_id: id });
    else router.push(`/applications/${id}`);
  }

  return (
    <>
      <Text variant="caption" color="muted">
        {note}
        {isDemo && ` ${t`These institutes and their figures are samples.`}`}
      </Text>
      {shown.map((item) => {
        const { institute } = item;
        const application = open?.find(({ institute_id }) => institute_id === institute.id);
        return (
          <MatchCard
            key={item.id}
            item={item}
            cost={firstYearCost(guides[institute.destination], rates, { institute })}
            onApply={() => setApplyingTo(item)}
            onOpenApplication={application && ((): void => openApplication(application.id))}
          />
        );
      })}
      <Text variant="caption" color="muted">
        {t`A first year adds living funds and government fees to tuition.`} {describeExtras()}{" "}
        {describeRates(rates, today)}
      </Text>
      {applyingTo && (
        <ApplicationSheet
          studentId={studentId}
          suggested={{ institute: applyingTo.institute, course: applyingTo.field }}
          onClose={() => setApplyingTo(undefined)}
          onSaved={({ id }) => openApplication(id)}
        />
      )}
    </>
  );
}
