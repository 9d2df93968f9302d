import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Text } from "@/ui/text";
import { AuthScreen } from "./auth-screen";
import { CredentialsForm } from "./credentials-form";
import { PhoneSignInButton } from "./phone-sign-in-button";

export function SignUpScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <AuthScreen back title={t`Create account`} subtitle={t`Step 1 of 2`}>
      <CredentialsForm isNew submitLabel={t`Continue`} />
      <PhoneSignInButton />
      <Text variant="caption" color="muted">
        {t`This is for students. If you work at a branch, your administrator creates your account.`}
      </Text>
    </AuthScreen>
  );
}
