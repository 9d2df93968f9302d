import { useLingui } from "@lingui/react/macro";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import type { SectionName } from "./student-sections";
import { useStudents } from "./use-students";

function whereTheyWait({ awaiting_reply, pending_documents }: StudentSummary): SectionName {
  if (awaiting_reply) return "messages";
  return pending_documents > 0 ? "documents" : "applications";
}

/** Works down the queue without going back to the list, opening each student where they wait. */
export function NextWaitingButton({ openId }: { openId: string }): ReactElement | null {
  const { t } = useLingui();
  const pages = useStudents("all").data?.pages ?? [];
  const queue = pages.flatMap(({ items }) => items).filter(({ waiting_since }) => waiting_since);
  const next = queue[queue.findIndex(({ id }) => id === openId) + 1] ?? queue[0];
  if (!next || next.id === openId) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon={IconArrowRight}
      label={t`Next waiting`}
      onPress={() =>
        router.setParams({ id: next.id, section: whereTheyWait(next), application_id: undefined })
      }
    />
  );
}
