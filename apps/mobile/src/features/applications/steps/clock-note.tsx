import type { Step } from "@overseas/domain/applications/step";
import type { ReactElement } from "react";
import { Text } from "@/ui/text";
import { useClockNote } from "./use-clock-note";

/** The small print under dated steps, for someone in another time zone. */
export function ClockNote({ steps }: { steps: readonly Step[] }): ReactElement | null {
  const note = useClockNote();
  if (!note || !steps.some(({ due_on }) => due_on)) return null;
  return (
    <Text variant="caption" color="muted">
      {note}
    </Text>
  );
}
