import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { countUnsent, signOut, signOutAfter } from "@/session/session";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";

export function SignOutButton(): ReactElement {
  const { t } = useLingui();

  async function askThenSignOut(): Promise<void> {
    const unsent = countUnsent();
    const isSure =
      unsent === 0 ||
      (await confirm({
        title: t`Sign out and lose what is unsent?`,
        message: plural(unsent, {
          one: "# message or upload has not been sent. Stay signed in, and it goes when it can.",
          other:
            "# messages or uploads have not been sent. Stay signed in, and they go when they can.",
        }),
        confirmLabel: t`Discard and sign out`,
        cancelLabel: t`Stay signed in`,
        destructive: true,
      }));
    if (isSure) await signOut();
  }

  return (
    <Button variant="secondary" icon={IconLogout} label={t`Sign out`} onPress={askThenSignOut} />
  );
}

export function DeleteAccountButton(): ReactElement {
  const { t } = useLingui();
  const deletion = useEndpointMutation(deleteAccount);

  async function askThenDelete(): Promise<void> {
    const isSure = await confirm({
      title: t`Delete your account?`,
      message: t`You are signed out everywhere, your bookings are released, and your profile, messages and files are erased. We keep only an anonymous record of each application's stages. This cannot be undone.`,
      confirmLabel: t`Delete for good`,
      cancelLabel: t`Keep my account`,
      destructive: true,
    });
    if (!isSure) return;
    await signOutAfter(deletion.mutateAsync({})).then(
      () => toast.success(t`Your account has been deleted`),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  }

  return (
    <Button
      variant="destructive"
      icon={IconTrash}
      label={t`Delete account`}
      onPress={askThenDelete}
    />
  );
}
