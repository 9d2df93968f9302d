import type { ReactElement } from "react";
import { Text, type TextProps } from "./text";

interface HeadingProps extends TextProps {
  variant?: "title" | "heading" | "subheading";
  /** Its depth in the screen's outline, whatever its size. The screen's title is 1. */
  level?: 1 | 2 | 3;
}

export function Heading({
  variant = "subheading",
  level = 2,
  ...rest
}: HeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={variant}
      maxFontSizeMultiplier={1.6}
      {...rest}
    />
  );
}
