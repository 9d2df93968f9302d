import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useAskedDestination } from "@/features/destinations/use-asked-destination";
import { EligibilityPrompt } from "@/features/eligibility/eligibility-prompt";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { summariseFacts } from "@/features/eligibility/wording";
import { useAccount } from "@/session/use-account";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { StudentShortlist } from "./student-shortlist";
import { useShortlist } from "./use-shortlist";

export function ShortlistScreen(): ReactElement {
  const { t } = useLingui();
  const eligibility = useEligibility();
  const { refetch } = useShortlist(useAccount().id);
  const { destination } = useAskedDestination();
  const facts = eligibility.data?.qualification;
  return (
    <Screen
      title={t`Shortlist`}
      subtitle={facts ? summariseFacts(facts) : undefined}
      back="/home"
      onRefresh={refetch}
    >
      <QueryView query={eligibility}>
        {({ qualification, items }) =>
          qualification ? (
            <StudentShortlist
              qualification={qualification}
              results={items}
              asked={destination}
              onSettled={() => router.setParams({ destination: undefined })}
            />
          ) : (
            <EligibilityPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}
