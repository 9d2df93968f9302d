import type { ComponentRef, RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

export interface GrowingInputProps extends Omit<TextInputProps, "multiline"> {
  inputRef: RefObject<ComponentRef<typeof TextInput> | null>;
  /** Enter was pressed on a desktop's keyboard. A touch keyboard's Enter starts a new line. */
  onEnter: () => void;
}
