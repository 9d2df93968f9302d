import { useLingui } from "@lingui/react/macro";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Columns } from "@/ui/columns";
import { Screen } from "@/ui/screen";
import { BranchBatches } from "@/features/batches/staff/branch-batches";
import { BranchVisits } from "@/features/visits/staff/branch-visits";

export function EventsScreen(): ReactElement {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const profile = useProfile();
  const branchId = profile.branch_id ?? undefined;
  const branch = profile.branch_name ?? "";
  const refresh = (topic: string): Promise<void> =>
    queryClient.refetchQueries({ queryKey: [topic], type: "active" });
  return (
    <Screen
      wide
      title={t`Events`}
      subtitle={t`Visits and batches at ${branch}`}
      onRefresh={() => Promise.all([refresh("visits"), refresh("batches")])}
    >
      <Columns
        left={<BranchVisits branchId={branchId} />}
        right={<BranchBatches branchId={branchId} />}
      />
    </Screen>
  );
}
