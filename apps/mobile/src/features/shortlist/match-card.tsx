import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { FirstYearCost } from "@overseas/domain/destinations/first-year-cost";
import { formatRupees } from "@overseas/domain/money/format-money";
import type { ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { PARTS, WEIGHTS } from "@overseas/domain/shortlist/fit";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeCost, describeUnknown } from "@/features/destinations/cost-wording";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { SaveMatchButton } from "./save-match-button";

const STRONG_SCORE = 85;
const FAIR_SCORE = 60;

const FIT_LOOKS = {
  full: { icon: IconCheck, color: "green" },
  partial: { icon: IconAlertCircle, color: "amber" },
  none: { icon: IconX, color: "red" },
} as const;

function Reason({
  text,
  points,
  most,
}: {
  text?: string;
  points: number;
  most: number;
}): ReactElement {
  const { t } = useLingui();
  const look = FIT_LOOKS[points === most ? "full" : points > 0 ? "partial" : "none"];
  return (
    <Stack row gap="sm" role="listitem" style={styles.top}>
      <View style={styles.fixed}>
        <Icon {...look} size={18} />
      </View>
      <Text variant="caption" style={styles.reason}>
        {text}
      </Text>
      <Text variant="caption" color="muted" style={styles.fixed}>
        {t`${points}/${most}`}
      </Text>
    </Stack>
  );
}

function Cost({ cost }: { cost: FirstYearCost }): ReactElement {
  const { t } = useLingui();
  const tuition = cost.parts.find(({ kind }) => kind === "tuition")?.rupees;
  const unknown = describeUnknown(cost);
  return (
    <Stack gap="xxs">
      <Stack row wrap spread gap="xxs">
        <Text variant="caption">{t`Tuition, about`}</Text>
        <Text variant="caption">{tuition ? formatRupees(tuition) : t`Unknown`}</Text>
      </Stack>
      <Stack row wrap spread gap="xxs">
        <Text variant="strong">{t`First year, about`}</Text>
        <Text variant="strong">{describeCost(cost)}</Text>
      </Stack>
      {unknown ? (
        <Text variant="caption" color="muted">
          {unknown}
        </Text>
      ) : null}
    </Stack>
  );
}

interface MatchCardProps {
  item: ShortlistItem;
  cost: FirstYearCost;
  onApply: () => void;
  /** Given if the student has an open application to this institute. */
  onOpenApplication: (() => void) | undefined;
}

export function MatchCard({
  item,
  cost,
  onApply,
  onOpenApplication,
}: MatchCardProps): ReactElement {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const isStaff = useProfile().role === "counsellor";
  const { institute, score, points, reasons } = item;
  const { name, city, destination } = institute;
  // Field weighs little, so a place that does not teach it can still score 90.
  const isStrong = score >= STRONG_SCORE && PARTS.every((part) => points[part] > 0);
  const tone = isStrong ? "green" : score >= FAIR_SCORE ? "amber" : "neutral";
  const level =
    institute.levels.length > 0 ? shortLevelLabel(item.target_level) : t`Levels unknown`;

  return (
    <Card tone={tone} aria-label={name}>
      <Stack row style={styles.top}>
        <Stack fill gap="xxs">
          <Heading>{name}</Heading>
          <Text variant="caption" color="muted">
            {[`${city}, ${DESTINATION_NAMES[destination]}`, level, item.field]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </Stack>
        {!isStaff && <SaveMatchButton item={item} />}
      </Stack>
      <Stack row wrap gap="sm">
        <Tag tone={tone} label={t`Match ${score} of 100`} />
        {isStaff && item.saved && <Tag tone="violet" label={t`They saved this`} />}
      </Stack>
      <Stack gap="sm" role="list">
        {PARTS.map((part, index) => (
          <Reason key={part} text={reasons[index]} points={points[part]} most={WEIGHTS[part]} />
        ))}
      </Stack>
      <Cost cost={cost} />
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          label={t`Start an application`}
          aria-label={t`Start an application to ${name}`}
          disabled={!isOnline}
          onPress={onApply}
        />
        {onOpenApplication && (
          <Button
            compact
            variant="plain"
            label={isStaff ? t`Open theirs` : t`Open my application`}
            aria-label={isStaff ? t`Open theirs to ${name}` : t`Open my application to ${name}`}
            onPress={onOpenApplication}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  fixed: { flexShrink: 0 },
  reason: { flex: 1 },
});
