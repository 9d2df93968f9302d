import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { QueryView } from "@/ui/query-view";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import type { OfferLetters } from "../offers/offer-letters";
import { useApplications } from "../use-applications";
import { ActionSheet } from "./action-sheet";
import type { SheetKind } from "./sheet-kind";

export type SheetRequest = SheetKind & { studentId: string; applicationId: string };

interface StaffSheetProps {
  request: SheetRequest;
  letters: OfferLetters;
  onClose: () => void;
}

/**
 * A counsellor's sheet on a screen that has not loaded the application. The screen holds it, so
 * that it stays open when the row that asked for it moves.
 */
export function StaffSheet({ request, letters, onClose }: StaffSheetProps): ReactElement {
  const { t } = useLingui();
  const { data, error, refetch, isFetching } = useApplications(request.studentId);
  // A form must open on today's values, not on a stored copy that is being replaced.
  const [hasSettled, setSettled] = useState(false);
  if (!hasSettled && !isFetching) setSettled(true);
  const all = hasSettled ? data : undefined;
  const application = all?.find(({ id }) => id === request.applicationId);

  if (all && application) {
    return (
      <ActionSheet
        sheet={request}
        application={application}
        all={all}
        letters={letters}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t`Application`} onClose={onClose}>
      <QueryView query={{ data: all, error, refetch }}>
        {() => <Text color="muted">{t`This draft has been discarded.`}</Text>}
      </QueryView>
    </Sheet>
  );
}
