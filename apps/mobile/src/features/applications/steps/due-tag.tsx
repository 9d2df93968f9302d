import { daysUntil } from "@overseas/domain/applications/moment";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconClock from "@tabler/icons-react-native/IconClock";
import type { ReactElement } from "react";
import { Tag } from "@/ui/tag";
import { useMoment } from "../use-moment";
import { type Due, dueWords } from "./step-words";

/** Counts down the last week before a date, and the days after it. */
export function DueTag({ step }: { step: Due }): ReactElement | null {
  const moment = useMoment();
  const words = dueWords(step, moment.today);
  if (!words || !step.due_on) return null;
  return daysUntil(step.due_on, moment) < 0 ? (
    <Tag icon={IconAlertCircle} tone="red" label={words} />
  ) : (
    <Tag icon={IconClock} tone="amber" label={words} />
  );
}
