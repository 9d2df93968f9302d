import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { Button } from "./button";
import { FormError } from "./form-fields";
import { Sheet } from "./sheet";
import { submitForm } from "./submit-form";
import { useSinglePress } from "./use-single-press";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  destructive?: boolean;
  /** There is nothing to save yet. */
  disabled?: boolean;
  /** Resolve to `false` to keep the sheet open, as when the person declined a question. */
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  /** As a function it is given the Save button's action, for the keyboard's return key. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** A short form in a sheet, which closes once saved and asks before losing what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  saveLabel,
  destructive,
  disabled,
  onSave,
  children,
  ...sheet
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useLingui();
  const { isDirty } = useFormState({ control: form.control });
  const { press, pending } = useSinglePress(() =>
    submitForm(form, async (values) => {
      if ((await onSave(values)) !== false) sheet.onClose();
    }),
  );

  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={saveLabel ?? t`Save`}
            variant={destructive ? "destructive" : "primary"}
            busy={pending}
            disabled={disabled}
            onPress={press}
          />
        </>
      }
    >
      {typeof children === "function" ? children(press) : children}
    </Sheet>
  );
}
