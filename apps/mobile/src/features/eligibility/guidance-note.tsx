import { useLingui } from "@lingui/react/macro";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import type { ReactElement } from "react";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";

export function GuidanceNote(): ReactElement {
  const { t } = useLingui();
  return (
    <Stack row gap="sm">
      <Icon icon={IconInfoCircle} size={16} color="muted" />
      <Text variant="caption" color="muted">
        {t`This is guidance from typical minimums, not an admission or visa decision.`}
      </Text>
    </Stack>
  );
}
