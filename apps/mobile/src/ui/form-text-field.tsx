import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useFormState } from "react-hook-form";
import { Banner } from "./banner";
import { TextField, type TextFieldProps } from "./text-field";
import { useFormField } from "./use-form-field";

/** Ties a field to one value of a react-hook-form form, and shows that value's error beside it. */
interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
export type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, "value" | "onChange" | "onChangeText" | "error">;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useFormField({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** The failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Binding<Values, Output>, "control">): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="red" icon={IconAlertCircle} text={message} /> : null;
}
