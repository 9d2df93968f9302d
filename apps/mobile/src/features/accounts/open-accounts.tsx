import { useLingui } from "@lingui/react/macro";
import type { Profile } from "@overseas/domain/accounts/profile";
import { type ReactElement, useEffect, useState } from "react";
import { enter, otherAccounts } from "@/session/session";
import { Avatar } from "@/ui/avatar";
import { formatPhone } from "@/ui/format-phone";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";

/** The accounts that are signed in in this browser's other tabs. A phone never has any. */
export function OpenAccounts(): ReactElement {
  const { t } = useLingui();
  const [profiles, setProfiles] = useState<Profile[]>([]);
  useEffect(() => void otherAccounts().then(setProfiles, () => {}), []);
  return (
    <RowGroup>
      {profiles.map((profile) => {
        const name = profile.full_name ?? profile.email ?? formatPhone(profile.phone ?? "");
        return (
          <Row
            key={profile.id}
            title={t`Continue as ${name}`}
            subtitle={t`Already signed in on this device`}
            leading={<Avatar name={name} />}
            onPress={() => enter(profile)}
          />
        );
      })}
    </RowGroup>
  );
}
