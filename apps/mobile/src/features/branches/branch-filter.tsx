import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { useBranchOptions } from "./use-branch-options";
import { useProfile } from "@/session/use-profile";
import { SelectField } from "@/ui/select-field";

interface BranchFilterProps {
  /** A branch's id, or undefined for every branch. */
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

const ALL = "all";

export function BranchFilter({ value, onChange }: BranchFilterProps): ReactElement {
  const { t } = useLingui();
  const { branch_id, branch_name } = useProfile();
  // The home branch is known even before the list has loaded.
  const home = branch_id && branch_name ? [{ value: branch_id, label: branch_name }] : [];
  const branches = useBranchOptions().data ?? home;
  return (
    <SelectField
      label={t`Branch`}
      options={[{ value: ALL, label: t`All branches` }, ...branches]}
      value={value ?? ALL}
      onChange={(chosen) => onChange(chosen === ALL ? undefined : chosen)}
    />
  );
}
