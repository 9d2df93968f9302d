import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { changeEmail, changePassword } from "@overseas/domain/accounts/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useProfile } from "@/session/use-profile";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { INPUT_KINDS } from "./input-kinds";
import { NewPasswordField } from "./new-password-field";
import { useProfileMutation } from "./use-profile-mutation";

export function EmailSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { email } = useProfile();
  const change = useProfileMutation(changeEmail);
  const form = useForm({
    resolver: zodResolver(changeEmail.body),
    defaultValues: { email: email ?? "", password: "" },
  });
  return (
    <FormSheet
      title={t`Your e-mail`}
      subtitle={t`You sign in with it`}
      form={form}
      onSave={(body) => change.mutateAsync({ body })}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="email"
            label={t`E-mail`}
            {...INPUT_KINDS.email}
          />
          <FormTextField
            control={form.control}
            name="password"
            label={email ? t`Current password` : t`New password`}
            hint={email ? undefined : t`At least 8 characters`}
            {...INPUT_KINDS[email ? "password" : "newPassword"]}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const change = useEndpointMutation(changePassword, {
    onSuccess: () => toast.success(t`Password changed`),
  });
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { current_password: "", new_password: "" },
  });
  return (
    <FormSheet
      title={t`Change password`}
      subtitle={t`This signs out your other devices`}
      form={form}
      onSave={(body) => change.mutateAsync({ body })}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="current_password"
            label={t`Current password`}
            {...INPUT_KINDS.password}
          />
          <NewPasswordField control={form.control} onSubmit={submit} />
        </>
      )}
    </FormSheet>
  );
}
