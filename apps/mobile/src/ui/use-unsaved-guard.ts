import { usePreventRemove } from "expo-router";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { confirmDiscard } from "./confirm-discard";

/**
 * Asks before a screen is left with changes in its form. Call the returned function once
 * they are saved, to let the screen go.
 */
export function useUnsavedGuard<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): () => void {
  const { isDirty } = useFormState({ control: form.control });
  const settle = (): void => form.reset(form.getValues());

  async function askThen(leave: () => void): Promise<void> {
    if (!(await confirmDiscard())) return;
    settle();
    leave();
  }

  const stopPreventing = usePreventRemove(isDirty, ({ repeat }) => void askThen(repeat));
  return () => {
    settle();
    stopPreventing();
  };
}
