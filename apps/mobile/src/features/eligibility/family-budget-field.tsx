import { useLingui } from "@lingui/react/macro";
import { HOME_CURRENCY } from "@overseas/domain/money/rates";
import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { describeBudgetReading } from "@/features/destinations/budget-reading";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { FormTextField } from "@/ui/form-fields";
import type { TextFieldProps } from "@/ui/text-field";
import { useNow } from "@/ui/use-now";

interface FamilyBudgetFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  "autoFocus" | "onSubmitEditing"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** It takes the whole keyboard, for "lakh". */
export function FamilyBudgetField<Values extends FieldValues, Output>(
  props: FamilyBudgetFieldProps<Values, Output>,
): ReactElement {
  const { t } = useLingui();
  const today = useNow();
  const rates = useGuidesAndRates().data?.rates;
  const typed = String(useWatch({ control: props.control, name: props.name }));
  const reading = rates && describeBudgetReading(typed, HOME_CURRENCY, rates, today);
  return (
    <FormTextField
      {...props}
      label={t`Family budget for the first year`}
      hint={reading ?? t`Optional. Tuition and living together, in rupees, such as 40 lakh.`}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
