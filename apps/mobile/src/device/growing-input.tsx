import type { ReactElement } from "react";
import { TextInput } from "react-native";
import type { GrowingInputProps } from "./growing-input-props";

/** A text box as tall as its text, up to its style's `maxHeight`. */
export function GrowingInput({ inputRef, onEnter: _, ...input }: GrowingInputProps): ReactElement {
  return <TextInput {...input} ref={inputRef} multiline textAlignVertical="center" />;
}
