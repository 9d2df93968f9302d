import type { ReactElement } from "react";
import type { DateInputProps } from "./date-input-props";

/** The browser's own date, time or number input. */
export function DateInput({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  invalid,
  style,
}: DateInputProps): ReactElement {
  return (
    <input
      type={mode === "year" ? "number" : mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      // Without a bound, browsers take years of six digits.
      max={max ?? (mode === "date" ? "2099-12-31" : undefined)}
      onChange={(event) => onChange(event.target.value)}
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
