import type { TextStyle } from "react-native";

/** The value while a browser's input holds what is no date or time, such as 31 February. */
export const UNREADABLE = "unreadable";

export interface DateInputProps {
  mode: "date" | "time" | "year";
  /** `2027-09-30`, `14:30` or `2024`, and `""` while empty. Text has no time zone to shift it. */
  value: string;
  onChange: (value: string) => void;
  /** Bounds, written as the value is. */
  min?: string;
  max?: string;
  label: string;
  /** What a phone shows while its picker is shut. */
  text: string;
  invalid: boolean;
  /** Lets a form bring a browser's input into view, when what was typed there is no date. */
  ref?: (input: unknown) => void;
  style: TextStyle;
}
