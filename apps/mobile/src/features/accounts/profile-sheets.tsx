import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useBranchOptions } from "@/features/branches/use-branch-options";
import { useProfile } from "@/session/use-profile";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { formatPhone } from "@/ui/format-phone";
import { QueryView } from "@/ui/query-view";
import { useEdit } from "@/ui/use-edit";
import { INPUT_KINDS } from "./input-kinds";
import { useProfileMutation } from "./use-profile-mutation";

interface SheetProps {
  onClose: () => void;
}

const nameSchema = updateProfile.body.pick({ full_name: true });
const phoneSchema = updateProfile.body.pick({ phone: true });
const branchSchema = updateProfile.body.pick({ branch_id: true });

/** Saves what differs from the profile as it was when the sheet opened. */
function useSaveProfile(
  describe?: Parameters<typeof useEdit>[1],
): (values: object) => Promise<unknown> {
  const edit = useEdit(useProfile(), describe);
  const update = useProfileMutation(updateProfile);
  return (values) => edit(values, (body) => update.mutateAsync({ body }));
}

export function NameSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { full_name } = useProfile();
  const save = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { full_name: full_name ?? "" },
  });
  return (
    <FormSheet title={t`Your name`} form={form} onSave={save} onClose={onClose}>
      {(submit) => (
        <FormTextField
          control={form.control}
          name="full_name"
          label={t`Full name`}
          {...INPUT_KINDS.name}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

export function PhoneSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { phone, phone_verified } = useProfile();
  const save = useSaveProfile((_name, theirs) => formatPhone(String(theirs)));
  const form = useForm({
    resolver: zodResolver(phoneSchema),
    defaultValues: { phone: phone ?? "" },
  });
  return (
    <FormSheet title={t`Your phone`} form={form} onSave={save} onClose={onClose}>
      {(submit) => (
        <FormTextField
          control={form.control}
          name="phone"
          label={t`Phone number`}
          hint={
            phone_verified ? t`A new number signs you in only once you have verified it` : undefined
          }
          {...INPUT_KINDS.phone}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

export function BranchSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { branch_id, counsellor } = useProfile();
  const branches = useBranchOptions();
  const save = useSaveProfile(
    (_name, id) => branches.data?.find(({ value }) => value === id)?.label,
  );
  const form = useForm({
    resolver: zodResolver(branchSchema),
    defaultValues: { branch_id: branch_id ?? "" },
  });
  const name = counsellor?.full_name;
  const hint = name
    ? t`${name} stays your counsellor. To change that, ask your branch.`
    : t`Your counsellor will come from this branch`;
  return (
    <FormSheet title={t`Your branch`} form={form} onSave={save} onClose={onClose}>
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
