import type { ReactElement, ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { Button } from "./button";
import { FormError } from "./form-fields";
import { Sheet } from "./sheet";
import { submitForm } from "./submit-form";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once saved and asks before losing what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });

  async function saveAndClose(values: Output): Promise<void> {
    await onSave(values);
    onClose();
  }

  return (
    <Sheet
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={saveLabel} onPress={() => submitForm(form, saveAndClose)} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
