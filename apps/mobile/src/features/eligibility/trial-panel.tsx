import { useLingui } from "@lingui/react/macro";
import { whyUnreachable } from "@overseas/domain/eligibility/education-level";
import {
  type QualificationFacts,
  qualificationInputSchema,
} from "@overseas/domain/eligibility/qualification";
import { ENGLISH_TESTS } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/ui/card";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { Heading } from "@/ui/heading";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { WrapItem } from "@/ui/wrap-item";
import { ScoreField } from "./score-field";
import { useQualificationForm } from "./use-qualification-form";
import { shortLevelLabel, testOptions } from "./wording";

interface TrialPanelProps {
  saved: QualificationFacts;
  /** Called whenever the fields make a valid set of figures. */
  onTry: (facts: QualificationFacts) => void;
  onClose: () => void;
}

export function TrialPanel({ saved, onTry, onClose }: TrialPanelProps): ReactElement {
  const { t } = useLingui();
  const { control, subscribe } = useQualificationForm(saved, "onChange");
  const levels = TARGET_LEVELS.filter((level) => !whyUnreachable(saved.education_level, level));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const { data } = qualificationInputSchema.safeParse(values);
          if (data) onTry(data);
        },
      }),
    [subscribe, onTry],
  );

  return (
    <Card tone="blue" aria-label={t`Try other scores`}>
      <Stack row>
        <Stack fill gap="xxs">
          <Heading>{t`Try other scores`}</Heading>
          <Text variant="caption" color="muted">{t`Nothing here is saved`}</Text>
        </Stack>
        <IconButton variant="plain" icon={IconX} label={t`Back to my scores`} onPress={onClose} />
      </Stack>
      <Stack row wrap style={styles.fields}>
        <WrapItem width={120}>
          <FormSelectField
            control={control}
            name="target_level"
            label={t`Target level`}
            options={levels.map((value) => ({ value, label: shortLevelLabel(value) }))}
          />
        </WrapItem>
        <WrapItem width={120}>
          <FormTextField
            control={control}
            name="grade_pct"
            label={t`Grade percentage`}
            inputMode="decimal"
          />
        </WrapItem>
        <WrapItem width={120}>
          <FormSelectField
            control={control}
            name="english_test"
            label={t`English test`}
            options={testOptions(ENGLISH_TESTS)}
          />
        </WrapItem>
        <WrapItem width={120}>
          <ScoreField control={control} kind="english" />
        </WrapItem>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
});
