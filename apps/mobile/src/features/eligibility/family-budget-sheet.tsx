import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { setFamilyBudget } from "@overseas/domain/eligibility/endpoints";
import { exactRupees } from "@overseas/domain/money/format-money";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/ui/form-sheet";
import { FamilyBudgetField } from "./family-budget-field";
import { useSetFamilyBudget } from "./use-eligibility";

interface FamilyBudgetSheetProps {
  budget: number | null;
  onClose: () => void;
}

export function FamilyBudgetSheet({ budget, onClose }: FamilyBudgetSheetProps): ReactElement {
  const { t } = useLingui();
  const { mutateAsync } = useSetFamilyBudget();
  const form = useForm({
    resolver: zodResolver(setFamilyBudget.body),
    defaultValues: { budget: budget === null ? "" : exactRupees(budget) },
  });
  return (
    <FormSheet
      title={t`What can you spend?`}
      subtitle={t`Your counsellor sees it too. Leave it empty for none.`}
      form={form}
      onSave={(body) => mutateAsync({ body })}
      onClose={onClose}
    >
      {(submit) => (
        <FamilyBudgetField
          autoFocus
          control={form.control}
          name="budget"
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
