import { useLingui } from "@lingui/react/macro";
import type { Branch } from "@overseas/domain/branches/branch";
import { directionsUrl } from "@overseas/domain/branches/directions-url";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { formatPhone } from "@/ui/format-phone";
import { Heading } from "@/ui/heading";
import { openLink } from "@/ui/open-link";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { CallBranchButton } from "./call-branch-button";

export function BranchCard({ branch, isHome }: { branch: Branch; isHome: boolean }): ReactElement {
  const { t } = useLingui();
  const { name, address, city, hours, phone } = branch;
  return (
    <Card tone={isHome ? "blue" : undefined} aria-label={name}>
      <Stack gap="xs">
        <Stack row spread wrap gap="xs">
          <Heading>{name}</Heading>
          {isHome && <Tag tone="blue" label={t`Your branch`} />}
        </Stack>
        <Text selectable>{address.includes(city) ? address : `${address}, ${city}`}</Text>
        <Text variant="caption" color="muted">
          {hours}
        </Text>
        <Text selectable variant="caption" color="muted">
          {formatPhone(phone)}
        </Text>
      </Stack>
      <Stack row wrap gap="sm">
        <CallBranchButton name={name} phone={phone} />
        <Button
          compact
          variant="secondary"
          icon={IconMapPin}
          label={t`Directions`}
          aria-label={t`Directions to ${name}`}
          onPress={() => openLink(directionsUrl(branch))}
        />
      </Stack>
    </Card>
  );
}
