import { useLingui } from "@lingui/react/macro";
import { intakeChoices } from "@overseas/domain/applications/intake";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { ChipGroup } from "@/ui/chip-group";
import { FormTextField } from "@/ui/form-fields";
import { Stack } from "@/ui/stack";
import { useMoment } from "./use-moment";

/** The surrounding form's intake, with the destination's next starts as one-tap answers. */
export function IntakeField({ destination }: { destination: Destination }): ReactElement {
  const { t } = useLingui();
  const { control } = useFormContext<{ intake: string }>();
  const { field } = useController({ control, name: "intake" });
  const starts = useGuidesAndRates().data?.guides[destination].intakes.starts ?? [];
  const choices = intakeChoices(starts, useMoment().today);
  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name="intake"
        label={t`Intake`}
        placeholder={t`Month and year`}
        autoCapitalize="words"
      />
      <ChipGroup
        label={t`Usual start dates`}
        options={choices.map((value) => ({ value, label: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
