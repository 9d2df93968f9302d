import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";
import { INPUT_KINDS } from "./input-kinds";

interface NewPasswordFieldProps<Values extends { new_password: string }, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends { new_password: string }, Output>({
  control,
  onSubmit,
}: NewPasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useLingui();
  return (
    <FormTextField
      control={control}
      name={"new_password" as FieldPath<Values>}
      label={t`New password`}
      hint={t`At least 8 characters`}
      {...INPUT_KINDS.newPassword}
      onSubmitEditing={onSubmit}
    />
  );
}
