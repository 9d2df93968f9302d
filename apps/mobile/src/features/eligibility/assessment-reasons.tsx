import { useLingui } from "@lingui/react/macro";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import { summariseReasons, wordCaution } from "@overseas/domain/eligibility/word-reason";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Well } from "@/ui/well";
import { CriteriaChart } from "./criteria-chart";

function CautionLine({ text }: { text: string }): ReactElement {
  const { t } = useLingui();
  return (
    <Stack row gap="xs" style={styles.caution}>
      <View role="img" aria-label={t`Caution`} style={styles.mark}>
        <Icon icon={IconAlertTriangle} size={14} color="amber" />
      </View>
      <Text variant="caption" color="amber">
        {text}
      </Text>
    </Stack>
  );
}

/** The line of reasons that stays in view, and the names of any cautions. */
export function BriefReasons({ assessment }: { assessment: Assessment }): ReactElement {
  const cautions = assessment.cautions.map((caution) => wordCaution(caution).brief);
  return (
    <>
      <Text variant="caption" color="muted">
        {summariseReasons(assessment.reason_codes)}
      </Text>
      {cautions.length > 0 && <CautionLine text={cautions.join(" · ")} />}
    </>
  );
}

/** Every criterion drawn against its limit, what would change the answer, and each caution. */
export function FullReasons({ assessment }: { assessment: Assessment }): ReactElement {
  const { criteria, advice, notes, cautions } = assessment;
  return (
    <>
      <CriteriaChart criteria={criteria} />
      {(advice !== null || notes.length > 0) && (
        <Well>
          {advice ? <Text>{advice}</Text> : null}
          {notes.map((note) => (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ))}
        </Well>
      )}
      {cautions.map(({ code, text }) => (
        <CautionLine key={code} text={text} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caution: { alignItems: "flex-start" },
  mark: { marginTop: space.xxs },
});
