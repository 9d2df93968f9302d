import { ApiError } from "@overseas/client/api-error";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { errorMessage } from "./error-message";
import { hasInput } from "./use-form-field";

/**
 * Validates a form and saves it. If the save fails, what was typed stays, the server's field
 * messages go beside their inputs, and anything else goes to `FormError` until a value changes.
 */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): Promise<unknown> {
  return form.handleSubmit(async (values) => {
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
  })();
}
