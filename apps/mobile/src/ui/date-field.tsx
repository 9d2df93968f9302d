import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { DateInput } from "@/device/date-input";
import type { DateInputProps } from "@/device/date-input-props";
import { Field, type FieldProps, useInputStyle } from "./field";
import { formatDate } from "./format-date";

export interface DateFieldProps
  extends FieldProps, Pick<DateInputProps, "value" | "onChange" | "min" | "max"> {
  mode?: DateInputProps["mode"];
}

/** A date (`2027-09-30`), a time (`14:30`) or a year (`2024`), held as text. Empty is `""`. */
export function DateField({
  label,
  hint,
  error,
  mode = "date",
  ...input
}: DateFieldProps): ReactElement {
  const { t } = useLingui();
  const look = useInputStyle(error);
  const words = mode === "date" && input.value ? formatDate(input.value) : input.value;
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        {...input}
        mode={mode}
        label={label}
        text={words || t`Choose`}
        invalid={Boolean(error)}
        style={look}
      />
    </Field>
  );
}
