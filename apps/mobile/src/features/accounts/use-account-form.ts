import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { submitForm } from "@/ui/submit-form";
import { useSinglePress } from "@/ui/use-single-press";

export interface AccountForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  control: Control<Values, unknown, Output>;
  /** For both the button and the keyboard's return key, which then cannot send twice. */
  submit: () => void;
  busy: boolean;
}

export function useAccountForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Output) => unknown,
): AccountForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { press, pending } = useSinglePress(() => submitForm(form, save));
  return { form, control: form.control, submit: press, busy: pending };
}
