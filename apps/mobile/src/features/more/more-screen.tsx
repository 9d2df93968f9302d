import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Avatar } from "@/ui/avatar";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";

export function MoreScreen(): ReactElement {
  const { t } = useLingui();
  const { role, full_name } = useProfile();
  const name = full_name ?? "";
  return (
    <Screen title={t`More`}>
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t`Profile, notifications and sign-out`}
          href={role === "student" ? "/profile" : "/staff/profile"}
        />
      </RowGroup>
    </Screen>
  );
}
