import { useLingui } from "@lingui/react/macro";
import { hasStatus } from "@overseas/client/api-error";
import { logInByPhone, verifyPhone } from "@overseas/domain/accounts/endpoints";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { currentAccount } from "@/session/session-store";
import { errorMessage } from "@/ui/error-message";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Text } from "@/ui/text";
import { useSinglePress } from "@/ui/use-single-press";
import { AuthScreen } from "./auth-screen";
import { CredentialsForm } from "./credentials-form";
import { type PhoneCode, PhoneCodeFlow } from "./phone-code-flow";
import { signInWith } from "./sign-in-with";

export function PhoneSignInScreen(): ReactElement {
  const { t } = useLingui();
  const [unclaimed, setUnclaimed] = useState<PhoneCode>();

  function signInByCode(proof: PhoneCode): Promise<void> {
    return signInWith(logInByPhone, { ...proof, create_account: false }).catch((error: unknown) => {
      if (!hasStatus(error, 409)) throw error;
      setUnclaimed(proof);
    });
  }

  return (
    <AuthScreen back title={t`Use your phone`} subtitle={t`No password needed`}>
      {unclaimed ? (
        <UnclaimedNumber proof={unclaimed} onExpired={() => setUnclaimed(undefined)} />
      ) : (
        <PhoneCodeFlow submitLabel={t`Sign in`} onCode={signInByCode} />
      )}
    </AuthScreen>
  );
}

/** The code was right, and no account has proved the number. Nobody gets a second account by surprise. */
function UnclaimedNumber({
  proof,
  onExpired,
}: {
  proof: PhoneCode;
  onExpired: () => void;
}): ReactElement {
  const { t } = useLingui();
  const [isLinking, setIsLinking] = useState(false);
  const { phone } = proof;

  const create = useSinglePress(() =>
    signInWith(logInByPhone, { ...proof, create_account: true }).catch((error: unknown) => {
      toast.error(errorMessage(error));
      if (hasStatus(error, 400)) onExpired();
    }),
  );

  // This screen has gone by now, so the outcome is a toast.
  function link(): void {
    currentAccount()
      ?.api.call(verifyPhone, { body: proof })
      .then(
        () => toast.success(t`You can now sign in with ${phone}`),
        () => toast.error(t`Your number was not linked. Verify it in Profile.`),
      );
  }

  if (isLinking) {
    return (
      <>
        <Text>{t`Sign in once by e-mail, and ${phone} becomes that account's number.`}</Text>
        <CredentialsForm submitLabel={t`Sign in and link`} onSignedIn={link} />
      </>
    );
  }
  return (
    <>
      <Text>{t`That code is right, but no account has verified ${phone} yet.`}</Text>
      <RowGroup>
        <Row
          icon={IconMail}
          tone="blue"
          title={t`I already have an account`}
          subtitle={t`Sign in by e-mail to link this number`}
          onPress={() => setIsLinking(true)}
        />
        <Row
          icon={IconUserPlus}
          tone="green"
          title={t`I am new here`}
          subtitle={t`Create an account with this number`}
          onPress={create.press}
        />
      </RowGroup>
    </>
  );
}
