import { useLingui } from "@lingui/react/macro";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { DateInput } from "@/device/date-input";
import { type DateInputProps, UNREADABLE } from "@/device/date-input-props";
import { Field, type FieldProps, useInputStyle } from "./field";
import { formatDate, formatWeekday } from "./format-date";
import { IconButton } from "./icon-button";
import { Stack } from "./stack";

export interface DateFieldProps
  extends FieldProps, Pick<DateInputProps, "value" | "onChange" | "min" | "max" | "ref"> {
  mode?: DateInputProps["mode"];
  /** Adds a button that empties it, which a phone's picker cannot do. */
  optional?: boolean;
}

/** A date (`2027-09-30`), a time (`14:30`) or a year (`2024`), held as text. Empty is `""`. */
export function DateField({
  label,
  hint,
  error,
  mode = "date",
  optional,
  ...input
}: DateFieldProps): ReactElement {
  const { t } = useLingui();
  const look = useInputStyle(error);
  const isUnreadable = input.value === UNREADABLE;
  const isDate = mode === "date" && input.value !== "" && !isUnreadable;
  const whenUnreadable =
    mode === "time"
      ? t`Give both the hour and the minute`
      : t`That date is incomplete or does not exist`;
  // A browser orders day and month by its own language, so 11/01 may be taken for 1 November.
  const note = isDate && Platform.OS === "web" ? formatWeekday(input.value) : hint;
  return (
    <Field label={label} hint={note} error={error && isUnreadable ? whenUnreadable : error}>
      <Stack row gap="xs">
        <Stack fill gap="xs">
          <DateInput
            {...input}
            mode={mode}
            label={label}
            text={isDate ? formatDate(input.value) : input.value || t`Choose`}
            invalid={Boolean(error)}
            style={look}
          />
        </Stack>
        {optional && input.value !== "" && !isUnreadable && (
          <IconButton
            variant="plain"
            icon={IconX}
            label={t`Clear`}
            onPress={() => input.onChange("")}
          />
        )}
      </Stack>
    </Field>
  );
}
