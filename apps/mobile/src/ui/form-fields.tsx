import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { UNREADABLE } from "@/device/date-input-props";
import { DateField, type DateFieldProps } from "./date-field";
import type { Bound } from "./form-text-field";
import { SelectField, type SelectFieldProps } from "./select-field";
import { TextField, type TextFieldProps } from "./text-field";
import { useFormField } from "./use-form-field";

// Kept apart, so that Sign in loads without the pickers.
export { FormError, FormTextField } from "./form-text-field";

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
