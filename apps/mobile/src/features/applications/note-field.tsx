import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";

/** A counsellor's remark on the surrounding form's change, for the timeline. */
export function NoteField(): ReactElement {
  const { t } = useLingui();
  const { control } = useFormContext<{ note: string }>();
  return (
    <FormTextField
      control={control}
      name="note"
      label={t`Note`}
      hint={t`Optional. The student sees it.`}
      multiline
    />
  );
}
