import { useLingui } from "@lingui/react/macro";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import { type ReactElement, useState } from "react";
import { levelLabel, shortLevelLabel } from "@/features/eligibility/wording";
import { Chip } from "@/ui/chip";
import { ChoiceSheet } from "@/ui/choice-sheet";
import type { Reader } from "./use-reader";

/** Fees, minimums and dates differ by level, so it names the one that is shown and offers the others. */
export function LevelChip({ reader: { situation, setLevel } }: { reader: Reader }): ReactElement {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const level = shortLevelLabel(situation.level);
  return (
    <>
      <Chip
        icon={IconChevronDown}
        label={level}
        aria-label={t`Level of study: ${level}`}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t`Level of study`}
          options={TARGET_LEVELS.map((value) => ({ value, label: levelLabel(value) }))}
          value={situation.level}
          onChoose={setLevel}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
