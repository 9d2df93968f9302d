import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { Button } from "@/ui/button";
import { FormError } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import type { AccountForm } from "./use-account-form";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: AccountForm<Values, Output>;
  onClose: () => void;
  children: ReactNode;
}

/** A few fields and Save. It asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  form: { control, submit, busy },
  children,
  ...sheet
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useLingui();
  const { isDirty } = useFormState({ control });
  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={
        <>
          <FormError control={control} />
          <Button label={t`Save`} busy={busy} onPress={submit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
