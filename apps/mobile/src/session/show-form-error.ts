import { t } from "@lingui/core/macro";
import { ApiError } from "@overseas/client/api-error";
import { type FieldPath, type FieldValues, get, type UseFormReturn } from "react-hook-form";

/** Puts each of the server's messages beside its field. What has no field goes to `errors.root`. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) {
    form.setError("root", { message: t`Something went wrong. Try again.` });
    return;
  }
  const values = form.getValues();
  const isInForm = (path: string): boolean => path in values || get(values, path) !== undefined;
  const fields = Object.entries(error.fields).filter(([path]) => isInForm(path));
  for (const [index, [path, message]] of fields.entries()) {
    form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  }
  if (fields.length === 0) {
    form.setError("root", { message: Object.values(error.fields)[0] ?? error.message });
  }
}
