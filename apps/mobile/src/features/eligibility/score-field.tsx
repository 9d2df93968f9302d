import { t } from "@lingui/core/macro";
import { toeflOutOf120 } from "@overseas/domain/eligibility/concordance";
import { readScore } from "@overseas/domain/eligibility/qualification-input";
import { SCORE_SCALES, scaleOf, type ScoredTest } from "@overseas/domain/eligibility/score-scale";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";
import type { QualificationForm } from "./use-qualification-form";

/** Where a test has two scales, says which one the score was read on. */
function readingOf(test: ScoredTest, score: number): string | undefined {
  const scale = scaleOf(test, score);
  const points = toeflOutOf120(score);
  if (scale === SCORE_SCALES.toefl_bands) {
    return t`Read on the 1-6 scale, as ${points} out of 120. An estimate: enter the 0-120 figure if you have it.`;
  }
  if (scale === SCORE_SCALES.toefl_120) return t`Read on the 0-120 scale`;
  if (scale === SCORE_SCALES.gmat_focus) return t`Read as GMAT Focus`;
  return scale === SCORE_SCALES.gmat_classic ? t`Read as classic GMAT` : undefined;
}

function rangeOf(test: ScoredTest): string {
  return {
    IELTS: t`Overall band, 0 to 9 in halves`,
    TOEFL: t`Out of 120, or 1 to 6 since January 2026`,
    PTE: t`Overall score, 10 to 90`,
    GRE: t`Verbal plus Quantitative, 260 to 340`,
    GMAT: t`Total, classic or Focus`,
    SAT: t`Total, 400 to 1600`,
  }[test];
}

interface ScoreFieldProps extends Pick<QualificationForm, "control"> {
  kind: "english" | "aptitude";
}

/** The score of whichever test is chosen. Without a test there is nothing to ask. */
export function ScoreField({ control, kind }: ScoreFieldProps): ReactElement | null {
  const test = useWatch({ control, name: `${kind}_test` });
  const typed = useWatch({ control, name: `${kind}_score` });
  if (!test || test === "none") return null;
  const score = readScore(test, typed);
  const reading = score === null ? undefined : readingOf(test, score);
  return (
    <FormTextField
      control={control}
      name={`${kind}_score`}
      label={t`${test} score`}
      hint={reading ?? rangeOf(test)}
      inputMode={kind === "english" ? "decimal" : "numeric"}
    />
  );
}
