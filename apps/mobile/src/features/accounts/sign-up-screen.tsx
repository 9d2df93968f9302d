import { useLingui } from "@lingui/react/macro";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import type { ReactElement } from "react";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { AuthScreen } from "./auth-screen";
import { CredentialsForm } from "./credentials-form";

export function SignUpScreen(): ReactElement {
  const { t } = useLingui();
  const settings = useSettings();
  return (
    <AuthScreen back title={t`Create account`} subtitle={t`Step 1 of 2`}>
      <CredentialsForm isNew submitLabel={t`Continue`} />
      {settings?.phone_sign_in && (
        <Button
          variant="secondary"
          icon={IconDeviceMobile}
          label={t`Use my phone number`}
          href="/phone-sign-in"
        />
      )}
      <Text variant="caption" color="muted">
        {t`This is for students. If you work at a branch, your administrator creates your account.`}
      </Text>
    </AuthScreen>
  );
}
