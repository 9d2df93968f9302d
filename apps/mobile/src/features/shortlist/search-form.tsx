import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import {
  DESTINATION_CURRENCIES,
  DESTINATION_NAMES,
  DESTINATIONS,
} from "@overseas/domain/destinations/destination";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { searchShortlist } from "@overseas/domain/shortlist/endpoints";
import type { Search, SearchInput } from "@overseas/domain/shortlist/search";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useGuides } from "@/features/destinations/use-guides";
import { tuitionRange } from "@/features/destinations/wording";
import { levelLabel } from "@/features/eligibility/wording";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { submitForm } from "@/ui/submit-form";
import { useShortlistChange } from "./use-shortlist";

interface SearchFormProps {
  initial: Partial<SearchInput>;
  onSearched: () => void;
  /** Offered where there are earlier results to go back to. */
  onCancel?: () => void;
}

export function SearchForm({ initial, onSearched, onCancel }: SearchFormProps): ReactElement {
  const { t } = useLingui();
  const form = useForm<SearchInput, unknown, Search>({
    resolver: zodResolver(searchShortlist.body),
    defaultValues: initial,
  });
  const { control } = form;
  const { mutateAsync } = useShortlistChange(searchShortlist);
  const [destination, level] = useWatch({ control, name: ["destination", "target_level"] });
  const guide = useGuides().data?.find((each) => each.destination === destination);
  const typical = guide?.costs.tuition[level] && tuitionRange(guide, level);
  const currency: string | undefined = DESTINATION_CURRENCIES[destination];

  const submit = (): Promise<unknown> =>
    submitForm(form, async (body) => {
      await mutateAsync({ body });
      onSearched();
    });

  return (
    <Card>
      <FormSelectField
        control={control}
        name="destination"
        label={t`Destination`}
        options={DESTINATIONS.map((value) => ({ value, label: DESTINATION_NAMES[value] }))}
      />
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
      <FormTextField
        control={control}
        name="budget"
        label={currency ? t`Yearly budget in ${currency}` : t`Yearly budget`}
        hint={typical ? t`For tuition only. Typical: ${typical}.` : t`For tuition only.`}
        inputMode="decimal"
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t`Find matches`} onPress={submit} />
      {onCancel && <Button variant="plain" label={t`Keep my last search`} onPress={onCancel} />}
    </Card>
  );
}
