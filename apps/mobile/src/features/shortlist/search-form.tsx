import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_CURRENCIES,
  DESTINATION_NAMES,
  DESTINATIONS,
} from "@overseas/domain/destinations/destination";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { carryBudget } from "@overseas/domain/money/budget";
import { formatMoney } from "@overseas/domain/money/format-money";
import { withRupees } from "@overseas/domain/money/with-rupees";
import {
  type SearchInput,
  searchInputSchema,
  type TypedSearch,
} from "@overseas/domain/shortlist/search";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { describeBudgetReading } from "@/features/destinations/budget-reading";
import type { GuidesAndRates } from "@/features/destinations/use-guides";
import { levelLabel } from "@/features/eligibility/wording";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { SelectField } from "@/ui/select-field";
import { submitForm } from "@/ui/submit-form";
import { useFormField } from "@/ui/use-form-field";
import { useNow } from "@/ui/use-now";
import type { RunSearch } from "./use-shortlist";

interface FieldProps extends GuidesAndRates {
  form: UseFormReturn<SearchInput, unknown, TypedSearch>;
}

/** A bare budget is in the destination's currency, so it is converted when the destination changes. */
function DestinationField({ form, rates }: FieldProps): ReactElement {
  const { t } = useLingui();
  const { field, fieldState } = useFormField({ control: form.control, name: "destination" });

  function choose(destination: Destination): void {
    if (field.value) {
      const typed = String(form.getValues("budget"));
      const from = DESTINATION_CURRENCIES[field.value];
      form.setValue("budget", carryBudget(typed, from, DESTINATION_CURRENCIES[destination], rates));
    }
    field.onChange(destination);
  }

  return (
    <SelectField
      label={t`Destination`}
      options={DESTINATIONS.map((value) => ({ value, label: DESTINATION_NAMES[value] }))}
      value={field.value}
      onChange={choose}
      error={fieldState.error?.message}
    />
  );
}

/** It takes the whole keyboard, for "lakh". */
function BudgetField({
  form: { control },
  guides,
  rates,
  onSubmit,
}: FieldProps & { onSubmit: () => unknown }): ReactElement {
  const { t } = useLingui();
  const today = useNow();
  const { destination, target_level, budget = "" } = useWatch({ control });
  const currency = destination && DESTINATION_CURRENCIES[destination];
  const fees = destination && target_level && guides[destination].costs.tuition[target_level];
  const range = fees && currency && withRupees(formatMoney(fees.per_year, currency), rates);
  const reading = currency && describeBudgetReading(String(budget), currency, rates, today);
  const help = reading ?? (range ? t`Typical: ${range}.` : "");
  return (
    <FormTextField
      control={control}
      name="budget"
      label={currency ? t`Yearly budget in ${currency} or rupees` : t`Yearly budget`}
      hint={t`For tuition only. ${help}`.trim()}
      placeholder={t`20,000, or 20 lakh`}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onSubmitEditing={onSubmit}
    />
  );
}

interface SearchFormProps {
  content: GuidesAndRates;
  initial: Partial<SearchInput>;
  onSearch: RunSearch;
  /** Offered where there are earlier results to go back to. */
  onCancel?: () => void;
}

export function SearchForm({
  content,
  initial,
  onSearch,
  onCancel,
}: SearchFormProps): ReactElement {
  const { t } = useLingui();
  const form = useForm<SearchInput, unknown, TypedSearch>({
    resolver: zodResolver(searchInputSchema),
    defaultValues: initial,
  });
  const { control } = form;
  const submit = (): Promise<unknown> => submitForm(form, onSearch);
  return (
    <Card>
      <DestinationField {...content} form={form} />
      <FormSelectField
        control={control}
        name="target_level"
        label={t`Level of study`}
        options={TARGET_LEVELS.map((value) => ({ value, label: levelLabel(value) }))}
      />
      <FormTextField
        control={control}
        name="field"
        label={t`Field of study`}
        hint={t`Such as Computer Science, MBA or Nursing. Leave it empty for any.`}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus("budget")}
      />
      <BudgetField {...content} form={form} onSubmit={submit} />
      <FormError control={control} />
      <Button label={t`Find matches`} onPress={submit} />
      {onCancel && <Button variant="plain" label={t`Keep my last search`} onPress={onCancel} />}
    </Card>
  );
}
