import { useLingui } from "@lingui/react/macro";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { type ReactElement, useState } from "react";
import { useAskedDestination } from "@/features/destinations/use-asked-destination";
import { EligibilityPrompt } from "@/features/eligibility/eligibility-prompt";
import { FamilyBudgetSheet } from "@/features/eligibility/family-budget-sheet";
import { summariseFacts } from "@/features/eligibility/wording";
import { describeBudget } from "@/features/guides/prospect-wording";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { ShareButton } from "@/ui/share-button";
import { Prospects } from "./prospects";
import { prospectsText } from "./prospects-text";
import { useAnswers } from "./use-answers";

export function WhereCanIGoScreen(): ReactElement {
  const { t } = useLingui();
  const query = useAnswers(useProfile().id);
  const params = useAskedDestination();
  const { data } = query;
  return (
    <Screen
      title={t`Where can I go?`}
      subtitle={data ? summariseFacts(data.facts) : undefined}
      back="/home"
      action={
        data && <ShareButton label={t`Share these answers`} text={() => prospectsText(data)} />
      }
      onRefresh={query.refetch}
      footer={
        data && (
          <Button label={t`See matching institutes`} href={{ pathname: "/shortlist", params }} />
        )
      }
    >
      <QueryView query={query}>
        {(answered) =>
          answered ? (
            <Prospects
              // Saving again ends a trial that began from the earlier figures.
              key={answered.facts.updated_at}
              {...answered}
              before={<BudgetChip budget={answered.outlook.budget} />}
              after={
                <Chip
                  icon={IconPencil}
                  label={t`Edit`}
                  aria-label={t`Edit my qualifications`}
                  href={{ pathname: "/qualifications", params }}
                />
              }
            />
          ) : (
            <EligibilityPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}

function BudgetChip({ budget }: { budget: number | null }): ReactElement {
  const { t } = useLingui();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Chip
        selected={budget !== null}
        label={budget === null ? t`Add a budget` : describeBudget(budget)}
        onPress={() => setEditing(true)}
      />
      {isEditing && <FamilyBudgetSheet budget={budget} onClose={() => setEditing(false)} />}
    </>
  );
}
