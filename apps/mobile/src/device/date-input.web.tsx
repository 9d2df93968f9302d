import type { ReactElement, SyntheticEvent } from "react";
import { type DateInputProps, UNREADABLE } from "./date-input-props";

/** The browser's own date, time or number input. */
export function DateInput({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  invalid,
  ref,
  style,
}: DateInputProps): ReactElement {
  // The browser reports an impossible date as a blank, and from blank to blank is no change to it.
  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? UNREADABLE : input.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={ref}
      type={mode === "year" ? "number" : mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value === UNREADABLE ? "" : value}
      min={min}
      // Without a bound, browsers take years of six digits.
      max={max ?? (mode === "date" ? "2099-12-31" : undefined)}
      onChange={report}
      onKeyUp={report}
      onBlur={report}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: Number(style.minHeight),
        paddingInline: Number(style.paddingLeft),
        border: `1px solid ${String(style.borderColor)}`,
        borderRadius: Number(style.borderRadius),
        background: String(style.backgroundColor),
        color: String(style.color),
        font: `${style.fontSize}px ${style.fontFamily}`,
      }}
    />
  );
}
