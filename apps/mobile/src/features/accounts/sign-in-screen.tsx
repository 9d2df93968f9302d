import { useLingui } from "@lingui/react/macro";
import IconLock from "@tabler/icons-react-native/IconLock";
import type { ReactElement } from "react";
import { useSession } from "@/session/session-store";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Stack } from "@/ui/stack";
import { AuthScreen } from "./auth-screen";
import { CredentialsForm } from "./credentials-form";
import { DemoAccounts } from "./demo-accounts";
import { OpenAccounts } from "./open-accounts";
import { PhoneSignInButton } from "./phone-sign-in-button";

export function SignInScreen(): ReactElement {
  const { t } = useLingui();
  const hasExpired = useSession((session) => session.status === "signed_out" && session.hasExpired);
  return (
    <AuthScreen welcome title={t`Sign in`}>
      {hasExpired && (
        <Banner icon={IconLock} text={t`You were signed out. Sign in again to carry on.`} />
      )}
      <OpenAccounts />
      <CredentialsForm submitLabel={t`Sign in`} />
      <Stack gap="xs">
        <PhoneSignInButton />
        <Stack row wrap gap="xxs" style={{ justifyContent: "space-evenly" }}>
          <Button compact variant="plain" label={t`Create account`} href="/sign-up" />
          <Button compact variant="plain" label={t`Forgot password?`} href="/forgot-password" />
        </Stack>
      </Stack>
      <DemoAccounts />
    </AuthScreen>
  );
}
