import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import { type ReactElement, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useFormState } from "react-hook-form";
import { UNREADABLE } from "@/device/date-input-props";
import { Banner } from "./banner";
import { DateField, type DateFieldProps } from "./date-field";
import { SelectField, type SelectFieldProps } from "./select-field";
import { TextField, type TextFieldProps } from "./text-field";
import { useFormField } from "./use-form-field";

/** Ties a field to one value of a react-hook-form form, and shows that value's error beside it. */
interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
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

/** Holds a number, `null` while empty, or `NaN` for the schema to refuse. A comma may be the decimal point. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useFormField({ control, name });
  const [typed, setTyped] = useState("");
  return (
    <TextField
      inputMode="decimal"
      {...rest}
      ref={ref}
      // "6." and "6.50" stay as typed for as long as they still mean the form's value.
      value={Object.is(readNumber(typed), value) ? typed : String(value ?? "")}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readNumber(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

function readNumber(text: string): number | null {
  const digits = text.trim().replace(/,(?=\d{0,2}$)/, ".");
  if (digits === "") return null;
  return /^-?\d*\.?\d*$/.test(digits) ? Number(digits) : Number.NaN;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SelectFieldProps<string>, Values, Output>): ReactElement {
  const { field, fieldState } = useFormField({ control, name });
  return (
    <SelectField
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** A date or a time is held as text and a year as a number. Each is `null` while empty. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<DateFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useFormField({ control, name });
  return (
    <DateField
      {...rest}
      ref={field.ref}
      value={Number.isNaN(field.value) ? UNREADABLE : String(field.value ?? "")}
      onChange={(text) => field.onChange(rest.mode === "year" ? readNumber(text) : text || null)}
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
