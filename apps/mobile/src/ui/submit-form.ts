import { ApiError } from "@overseas/client/api-error";
import { reportFailure } from "@overseas/client/report-failure";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { errorMessage } from "./error-message";
import { hasInput } from "./use-form-field";

/** A form rechecks only the field that changed, but a rule that spans several can be met by changing any. */
function recheckUntilRight<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  names: FieldPath<Values>[],
): void {
  async function recheck(): Promise<void> {
    const wrong = names.filter((name) => form.getFieldState(name).invalid);
    if (wrong.length === 0 || (await form.trigger(wrong))) stopWatching();
  }
  const stopWatching = form.subscribe({
    formState: { values: true },
    callback({ type }) {
      if (type === "change") recheck().catch(reportFailure);
    },
  });
}

/**
 * Validates a form and saves it. If the save fails, what was typed stays, the server's field
 * messages go beside their inputs, and anything else goes to `FormError` until a value changes.
 */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): Promise<unknown> {
  return form.handleSubmit(
    async (values) => {
      try {
        await save(values);
      } catch (error) {
        const fields = Object.entries(error instanceof ApiError ? error.fields : {});
        if (fields.length === 0) form.setError("root", { message: errorMessage(error) });
        for (const [name, message] of fields) {
          const place = hasInput(form.control, name) ? (name as FieldPath<Values>) : "root";
          form.setError(place, { message }, { shouldFocus: true });
        }
        const stopWatching = form.subscribe({
          formState: { values: true },
          callback({ type }) {
            if (type !== "change") return;
            stopWatching();
            form.clearErrors("root");
          },
        });
      }
    },
    (errors) => recheckUntilRight(form, Object.keys(errors) as FieldPath<Values>[]),
  )();
}
