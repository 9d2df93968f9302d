import { useLingui } from "@lingui/react/macro";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { signOut } from "@/session/session";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";
import { FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { formatPhone } from "@/ui/format-phone";
import { QueryView } from "@/ui/query-view";
import { Skeleton } from "@/ui/skeleton";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { AuthScreen } from "./auth-screen";
import { INPUT_KINDS } from "./input-kinds";
import { useAccountForm } from "./use-account-form";
import { useBranchOptions } from "@/features/branches/use-branch-options";
import { useProfileMutation } from "./use-profile-mutation";
import { VerifyPhoneSheet } from "./verify-phone-sheet";

const detailsSchema = updateProfile.body
  .pick({ full_name: true, phone: true, branch_id: true })
  .required();

/** The guards bring a student here, on any device, until the profile has all three. */
export function FinishSignUpScreen(): ReactElement {
  const { t } = useLingui();
  const profile = useProfile();
  const savedPhone = formatPhone(profile.phone ?? "");
  const canText = useSettings()?.phone_sign_in;
  const branches = useBranchOptions();
  const update = useProfileMutation(updateProfile);
  const [isVerifying, setIsVerifying] = useState(false);
  const { form, control, submit, busy } = useAccountForm(
    detailsSchema,
    {
      full_name: profile.full_name ?? "",
      phone: savedPhone,
      branch_id: profile.branch_id ?? "",
    },
    (body) => update.mutateAsync({ body }),
  );
  const phone = useWatch({ control, name: "phone" });

  function closeSheet(verified?: string): void {
    setIsVerifying(false);
    if (verified) form.setValue("phone", verified, { shouldValidate: true });
  }

  return (
    <AuthScreen title={t`About you`} subtitle={t`Step 2 of 2`}>
      <FormTextField
        control={control}
        name="full_name"
        label={t`Full name`}
        hint={t`As it is on your passport`}
        {...INPUT_KINDS.name}
      />
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="phone"
          label={t`Phone number`}
          {...INPUT_KINDS.phone}
        />
        {profile.phone_verified && savedPhone === phone ? (
          <Tag tone="green" icon={IconCheck} label={t`Verified`} />
        ) : (
          canText && (
            <Button
              compact
              variant="secondary"
              label={t`Verify my number`}
              onPress={() => setIsVerifying(true)}
            />
          )
        )}
      </Stack>
      <QueryView query={branches} skeleton={<Skeleton count={1} />}>
        {(options) => (
          <FormSelectField
            control={control}
            name="branch_id"
            label={t`Home branch`}
            hint={t`Your counsellor works there`}
            placeholder={t`Choose the nearest`}
            options={options}
          />
        )}
      </QueryView>
      <FormError control={control} />
      <Button label={t`Finish`} busy={busy} onPress={submit} />
      {!profile.email && (
        <Text color="muted">{t`Already have an account? Sign out, sign in by e-mail, and verify this number in Profile.`}</Text>
      )}
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
      {isVerifying && <VerifyPhoneSheet phone={phone} onClose={closeSheet} />}
    </AuthScreen>
  );
}
