import { useEffect } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from "react-hook-form";

/** For each form's control, the values that have an input on screen. */
const inputs = new WeakMap<object, string[]>();

/** `useController`, for an input that shows its value's error, so that refusals are put beside it. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
}: {
  control: Control<Values, unknown, Output>;
  name: Name;
}): UseControllerReturn<Values, Name> {
  useEffect(() => {
    const names = inputs.get(control) ?? [];
    inputs.set(control, names);
    names.push(name);
    return (): void => void names.splice(names.indexOf(name), 1);
  }, [control, name]);
  return useController({ control, name });
}

export function hasInput(control: object, name: string): boolean {
  return inputs.get(control)?.includes(name) ?? false;
}
