import { useLingui } from "@lingui/react/macro";
import { isFinal } from "@overseas/domain/applications/status";
import type { ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { useApplications } from "@/features/applications/use-applications";
import { useAccount } from "@/session/use-account";
import { useSettings } from "@/session/use-settings";
import { Text } from "@/ui/text";
import { MatchCard } from "./match-card";

interface MatchListProps {
  items: ShortlistItem[];
  /** Says what the scores are. */
  note: string;
}

export function MatchList({ items, note }: MatchListProps): ReactElement {
  const { t } = useLingui();
  const { id } = useAccount();
  const isDemo = Boolean(useSettings()?.demo);
  const open = useApplications(id).data?.filter(({ status }) => !isFinal(status));
  const [applyingTo, setApplyingTo] = useState<ShortlistItem>();
  return (
    <>
      <Text variant="caption" color="muted">
        {note}
        {isDemo && ` ${t`These institutes and their figures are samples.`}`}
      </Text>
      {items.map((item) => (
        <MatchCard
          key={item.id}
          item={item}
          application={open?.find(({ institute_id }) => institute_id === item.institute_id)}
          onApply={() => setApplyingTo(item)}
        />
      ))}
      {applyingTo && (
        <ApplicationSheet
          studentId={id}
          suggested={{ institute: applyingTo.institute, course: applyingTo.field }}
          onClose={() => setApplyingTo(undefined)}
          onSaved={(draft) => router.push(`/applications/${draft.id}`)}
        />
      )}
    </>
  );
}
