import { useLingui } from "@lingui/react/macro";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconSchool from "@tabler/icons-react-native/IconSchool";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";

interface AskCounsellorProps {
  /** What the message will be about. */
  destination?: Destination;
  variant?: "primary" | "secondary" | "plain";
  compact?: boolean;
}

export function AskCounsellorButton({ destination, ...look }: AskCounsellorProps): ReactElement {
  const { t } = useLingui();
  return (
    <Button
      label={t`Ask my counsellor`}
      icon={IconMessageCircle}
      {...look}
      href={destination ? { pathname: "/messages", params: { destination } } : "/messages"}
    />
  );
}

/** Offered only where a better English score is part of the way to being eligible. */
export function TestPrepButton({
  assessment,
  compact,
}: {
  assessment: Assessment;
  compact?: boolean;
}): ReactElement | null {
  const { t } = useLingui();
  const exam = assessment.remedies[0]?.english?.test;
  if (!exam) return null;
  return (
    <Button
      label={t`Prepare for ${exam}`}
      icon={IconSchool}
      variant="secondary"
      compact={compact}
      href={{ pathname: "/test-prep", params: { exam } }}
    />
  );
}
