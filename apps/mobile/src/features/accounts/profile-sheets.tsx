import { useLingui } from "@lingui/react/macro";
import { changeEmail, changePassword, updateProfile } from "@overseas/domain/accounts/endpoints";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useProfile } from "@/session/use-profile";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { QueryView } from "@/ui/query-view";
import { FormSheet } from "./form-sheet";
import { INPUT_KINDS } from "./input-kinds";
import { NewPasswordField } from "./new-password-field";
import { useAccountForm } from "./use-account-form";
import { useBranchOptions } from "@/features/branches/use-branch-options";
import { useProfileMutation } from "./use-profile-mutation";

interface SheetProps {
  onClose: () => void;
}

const nameSchema = updateProfile.body.pick({ full_name: true });
const phoneSchema = updateProfile.body.pick({ phone: true });
const branchSchema = updateProfile.body.pick({ branch_id: true });

export function NameSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const update = useProfileMutation(updateProfile);
  const form = useAccountForm(nameSchema, { full_name: useProfile().full_name ?? "" }, (body) =>
    update.mutateAsync({ body }).then(onClose),
  );
  return (
    <FormSheet title={t`Your name`} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="full_name"
        label={t`Full name`}
        {...INPUT_KINDS.name}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PhoneSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { phone, phone_verified } = useProfile();
  const update = useProfileMutation(updateProfile);
  const form = useAccountForm(phoneSchema, { phone: phone ?? "" }, (body) =>
    update.mutateAsync({ body }).then(onClose),
  );
  return (
    <FormSheet title={t`Your phone`} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t`Phone number`}
        hint={
          phone_verified ? t`A new number signs you in only once you have verified it` : undefined
        }
        {...INPUT_KINDS.phone}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function BranchSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { branch_id, counsellor } = useProfile();
  const branches = useBranchOptions();
  const update = useProfileMutation(updateProfile);
  const form = useAccountForm(branchSchema, { branch_id: branch_id ?? "" }, (body) =>
    update.mutateAsync({ body }).then(onClose),
  );
  const name = counsellor?.full_name;
  const hint = name
    ? t`${name} stays your counsellor. To change that, ask your branch.`
    : t`Your counsellor will come from this branch`;
  return (
    <FormSheet title={t`Your branch`} form={form} onClose={onClose}>
      <QueryView query={branches}>
        {(options) => (
          <FormSelectField
            control={form.control}
            name="branch_id"
            label={t`Home branch`}
            hint={hint}
            options={options}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { email } = useProfile();
  const change = useProfileMutation(changeEmail);
  const form = useAccountForm(changeEmail.body, { email: email ?? "", password: "" }, (body) =>
    change.mutateAsync({ body }).then(onClose),
  );
  return (
    <FormSheet
      title={t`Your e-mail`}
      subtitle={t`You sign in with it`}
      form={form}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="email" label={t`E-mail`} {...INPUT_KINDS.email} />
      <FormTextField
        control={form.control}
        name="password"
        label={email ? t`Current password` : t`New password`}
        hint={email ? undefined : t`At least 8 characters`}
        {...INPUT_KINDS[email ? "password" : "newPassword"]}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const change = useEndpointMutation(changePassword);
  const form = useAccountForm(
    changePassword.body,
    { current_password: "", new_password: "" },
    async (body) => {
      await change.mutateAsync({ body });
      onClose();
      toast.success(t`Password changed`);
    },
  );
  return (
    <FormSheet
      title={t`Change password`}
      subtitle={t`This signs out your other devices`}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="current_password"
        label={t`Current password`}
        {...INPUT_KINDS.password}
      />
      <NewPasswordField control={form.control} onSubmit={form.submit} />
    </FormSheet>
  );
}
