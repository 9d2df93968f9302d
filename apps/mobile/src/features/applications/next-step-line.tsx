import type { NextStep } from "@overseas/domain/applications/next-step";
import IconClock from "@tabler/icons-react-native/IconClock";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "@/session/use-profile";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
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
      <Stack gap="xxs" style={styles.words}>
        <Text variant="caption" color="muted">
          {stepCaption(step, role, now)}
        </Text>
        <Text variant="strong">{step.text}</Text>
      </Stack>
      {counts && <Tag icon={IconClock} tone={stepTone(step, role, now)} label={dueWords(days)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 190 } });
