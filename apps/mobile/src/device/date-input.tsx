import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform, Text } from "react-native";
import type { DateInputProps } from "./date-input-props";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm", year: "yyyy" };

/** A dialog on Android, and wheels that unfold under the field on iOS. */
export function DateInput({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  text,
  style,
}: DateInputProps): ReactElement {
  const [shown, setShown] = useState<Date | null>(null);
  const read = (written: string): Date =>
    parseISO(mode === "time" ? `2000-01-01T${written}` : written);
  const write = (date: Date): void => onChange(format(date, PATTERNS[mode]));

  function toggle(): void {
    Keyboard.dismiss();
    const start = value ? read(value) : new Date();
    setShown(shown ? null : start);
    // Wheels report only a change, so the date that they open on must count as chosen.
    if (Platform.OS === "ios" && !value) write(start);
  }

  return (
    <>
      <Text
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={toggle}
        style={[style, { lineHeight: 26 }]}
      >
        {text}
      </Text>
      {shown && (
        <DateTimePicker
          testID="date-picker"
          value={shown}
          mode={mode === "time" ? "time" : "date"}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          startOnYearSelection={mode === "year"}
          minimumDate={min ? read(min) : undefined}
          maximumDate={max ? read(mode === "year" ? `${max}-12-31` : max) : undefined}
          onValueChange={(_event, date) => {
            setShown(Platform.OS === "ios" ? date : null);
            write(date);
          }}
          onDismiss={() => setShown(null)}
        />
      )}
    </>
  );
}
