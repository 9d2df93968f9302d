import { useLingui } from "@lingui/react/macro";
import type { Branch } from "@overseas/domain/branches/branch";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { dial } from "@/ui/open-link";

export function CallBranchButton({ name, phone }: Pick<Branch, "name" | "phone">): ReactElement {
  const { t } = useLingui();
  return (
    <Button
      compact
      variant="secondary"
      icon={IconPhone}
      label={t`Call`}
      aria-label={t`Call ${name}`}
      onPress={() => dial(phone)}
    />
  );
}
