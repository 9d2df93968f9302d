import { errorBodySchema } from "@overseas/domain/contract/error-body";
import { type FieldPath, type FieldValues, type UseFormReturn } from "react-hook-form";
import { errorMessage } from "./error-message";

const refusalSchema = errorBodySchema.shape.error.pick({ fields: true });

/**
 * Validates a form and saves it. If the save fails, what was typed stays, the server's
 * field messages go beside their inputs, and anything else goes to `FormError`.
 */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): Promise<unknown> {
  const hasInput = (name: string): name is FieldPath<Values> => form.control._names.mount.has(name);

  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries(refusalSchema.safeParse(error).data?.fields ?? {});
      if (fields.length === 0) form.setError("root", { message: errorMessage(error) });
      for (const [name, message] of fields) {
        form.setError(hasInput(name) ? name : "root", { message }, { shouldFocus: true });
      }
    }
  })();
}
