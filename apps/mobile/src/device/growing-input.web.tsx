import { type ReactElement, useLayoutEffect } from "react";
import { TextInput } from "react-native";
import type { GrowingInputProps } from "./growing-input-props";
import { hasMouse } from "./has-mouse";

/** Safari ends a composition before its Enter arrives, and marks that key with this code instead. */
const INPUT_METHOD_KEY = 229;

export function GrowingInput({ inputRef, onEnter, ...input }: GrowingInputProps): ReactElement {
  useLayoutEffect(() => {
    const area = inputRef.current as unknown as HTMLTextAreaElement;
    area.style.height = "";
    if (input.value) area.style.height = `${area.scrollHeight + 2 * area.clientTop}px`;
  }, [inputRef, input.value]);

  return (
    <TextInput
      {...input}
      ref={inputRef}
      multiline
      numberOfLines={1}
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing, keyCode } =
          event.nativeEvent as unknown as KeyboardEvent;
        const isTyping = shiftKey || isComposing || keyCode === INPUT_METHOD_KEY;
        if (key !== "Enter" || isTyping || !hasMouse()) return;
        event.preventDefault();
        onEnter();
      }}
    />
  );
}
