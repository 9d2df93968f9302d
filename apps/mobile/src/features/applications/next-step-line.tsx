import type { NextStep } from "@overseas/domain/applications/next-step";
import IconClock from "@tabler/icons-react-native/IconClock";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { WrapItem } from "@/ui/wrap-item";
import { dueWords, stepCaption } from "./step-words";
import { daysLeft, stepTone } from "./urgency";

/** What happens next, who owes it and by when. */
export function NextStepLine({ step }: { step: NextStep }): ReactElement {
  const { role } = useProfile();
  const now = useNow();
  const days = daysLeft(step, now);
  const counts = days <= 0 || (step.owner === role && Number.isFinite(days));
  return (
    <Stack row wrap gap="sm">
      <WrapItem width={190}>
        <Text variant="caption" color="muted">
          {stepCaption(step, role, now)}
        </Text>
        <Text variant="strong">{step.text}</Text>
      </WrapItem>
      {counts && <Tag icon={IconClock} tone={stepTone(step, role, now)} label={dueWords(days)} />}
    </Stack>
  );
}
