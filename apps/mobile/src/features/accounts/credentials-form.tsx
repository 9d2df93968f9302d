import { useLingui } from "@lingui/react/macro";
import { logIn, signUp } from "@overseas/domain/accounts/endpoints";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { FormError, FormTextField } from "@/ui/form-text-field";
import { Stack } from "@/ui/stack";
import { INPUT_KINDS } from "./input-kinds";
import { signInWith } from "./sign-in-with";
import { useAccountForm } from "./use-account-form";

interface CredentialsFormProps {
  submitLabel: string;
  /** Creates the account, in place of signing in to one. */
  isNew?: boolean;
  onSignedIn?: () => unknown;
}

export function CredentialsForm({
  submitLabel,
  isNew,
  onSignedIn,
}: CredentialsFormProps): ReactElement {
  const { t } = useLingui();
  const route = isNew ? signUp : logIn;
  const { form, control, submit, busy } = useAccountForm(
    route.body,
    { email: "", password: "" },
    async (values) => {
      await signInWith(route, values);
      onSignedIn?.();
    },
  );
  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="email"
        label={t`E-mail`}
        {...INPUT_KINDS.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label={t`Password`}
        hint={isNew ? t`At least 8 characters` : undefined}
        {...INPUT_KINDS[isNew ? "newPassword" : "password"]}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </Stack>
  );
}
