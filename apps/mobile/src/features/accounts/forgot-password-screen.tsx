import { useLingui } from "@lingui/react/macro";
import { resetPassword } from "@overseas/domain/accounts/endpoints";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import { type ReactElement, useState } from "react";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { FormError, FormTextField } from "@/ui/form-fields";
import { dial } from "@/ui/open-link";
import { Text } from "@/ui/text";
import { AuthScreen } from "./auth-screen";
import { INPUT_KINDS } from "./input-kinds";
import { NewPasswordField } from "./new-password-field";
import { PhoneCodeFlow } from "./phone-code-flow";
import { signInWith } from "./sign-in-with";
import { useAccountForm } from "./use-account-form";

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useLingui();
  const canText = useSettings()?.phone_sign_in;
  const [way, setWay] = useState<"text" | "branch">("text");
  return (
    <AuthScreen back title={t`Reset password`} subtitle={t`This signs out your other devices`}>
      {canText && (
        <ChipGroup
          wrap
          label={t`How to get a code`}
          value={way}
          onChange={setWay}
          options={[
            { value: "text", label: t`By text` },
            { value: "branch", label: t`Code from my branch` },
          ]}
        />
      )}
      {canText && way === "text" ? (
        <>
          <Text color="muted">{t`This works if you have verified your number.`}</Text>
          <PhoneCodeFlow
            asksPassword
            submitLabel={t`Save and sign in`}
            onCode={(proof, new_password) => signInWith(resetPassword, { ...proof, new_password })}
          />
        </>
      ) : (
        <BranchCodeForm />
      )}
    </AuthScreen>
  );
}

const branchCodeSchema = resetPassword.body.pick({ email: true, code: true, new_password: true });

function BranchCodeForm(): ReactElement {
  const { t } = useLingui();
  const tollFree = useSettings()?.toll_free_number;
  const { control, submit, busy } = useAccountForm(
    branchCodeSchema,
    { email: "", code: "", new_password: "" },
    (values) => signInWith(resetPassword, values),
  );
  return (
    <>
      <Text color="muted">{t`Call or visit us, and an administrator will give you a one-time code. Afterwards, check your phone number in Profile.`}</Text>
      {tollFree ? (
        <Button
          variant="secondary"
          icon={IconPhone}
          label={t`Call ${tollFree}`}
          onPress={() => dial(tollFree)}
        />
      ) : null}
      <FormTextField control={control} name="email" label={t`E-mail`} {...INPUT_KINDS.email} />
      <FormTextField
        control={control}
        name="code"
        label={t`One-time code`}
        {...INPUT_KINDS.spokenCode}
      />
      <NewPasswordField control={control} onSubmit={submit} />
      <FormError control={control} />
      <Button label={t`Save and sign in`} busy={busy} onPress={submit} />
    </>
  );
}
