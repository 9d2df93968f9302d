import { useLingui } from "@lingui/react/macro";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import type { Guide } from "@overseas/domain/destinations/guide";
import { formatMoney } from "@overseas/domain/money/format-money";
import IconEPassport from "@tabler/icons-react-native/IconEPassport";
import IconFiles from "@tabler/icons-react-native/IconFiles";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconFileUnknown from "@tabler/icons-react-native/IconFileUnknown";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeBasis } from "@/features/destinations/wording";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { BasisNote } from "./basis-note";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";

export function VisaCards({ guide: { destination, visa } }: { guide: Guide }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const fees = [visa.fee, visa.health_fee ?? []]
    .flat()
    .map((sum) =>
      "value" in sum
        ? sum
        : { ...sum, value: formatMoney(sum.amount, DESTINATION_CURRENCIES[destination]) },
    );
  return (
    <>
      <GuideCard title={t`Visa`} subtitle={visa.name} icon={IconEPassport} tone="violet">
        <Stack role="list">
          {visa.steps.map(({ title, detail }, index) => (
            <Stack key={title} row role="listitem" style={styles.step}>
              <View style={[styles.number, { backgroundColor: colors.violetTint }]}>
                <Text variant="captionStrong" color="violet">
                  {index + 1}
                </Text>
              </View>
              <Stack fill gap="xxs">
                <Text variant="strong">{title}</Text>
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              </Stack>
            </Stack>
          ))}
        </Stack>
        <BasisNote basis={visa.basis} />
        <FactList facts={[...fees, ...visa.facts]} />
      </GuideCard>
      <GuideCard
        title={t`Visa documents`}
        subtitle={describeBasis(visa.basis)}
        icon={IconFiles}
        tone="violet"
      >
        <Stack role="list">
          {visa.documents.map(({ key, label, detail, only_if }) => (
            <Stack key={key} row role="listitem" style={styles.step}>
              <View style={styles.number}>
                <Icon icon={only_if ? IconFileUnknown : IconFileText} size={20} color="violet" />
              </View>
              <Stack fill gap="xxs">
                <Text variant="strong">{label}</Text>
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
                {only_if ? (
                  <Text variant="captionStrong" color="violet">{t`Only if: ${only_if}`}</Text>
                ) : null}
              </Stack>
            </Stack>
          ))}
        </Stack>
      </GuideCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
