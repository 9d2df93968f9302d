import type { Assessment } from "@overseas/domain/eligibility/assessment";
import type { ReactElement } from "react";
import { Text } from "@/ui/text";
import { Well } from "@/ui/well";

/** The smallest change that would help, and any country that asks for more. */
export function AssessmentAdvice({ assessment }: { assessment: Assessment }): ReactElement | null {
  const { advice, notes } = assessment;
  if (!advice && notes.length === 0) return null;
  return (
    <Well>
      {advice ? <Text>{advice}</Text> : null}
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </Well>
  );
}
