import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import { saveShortlistItem, type ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { PARTS, WEIGHTS } from "@overseas/domain/shortlist/fit";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import IconBookmarkFilled from "@tabler/icons-react-native/IconBookmarkFilled";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { errorMessage } from "@/ui/error-message";
import { Heading } from "@/ui/heading";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { useShortlistChange } from "./use-shortlist";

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

interface MatchCardProps {
  item: ShortlistItem;
  /** The student's open application to this institute, if they have one. */
  application: Application | undefined;
  onApply: () => void;
}

export function MatchCard({ item, application, onApply }: MatchCardProps): ReactElement {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const saving = useShortlistChange(saveShortlistItem);
  const { id, institute, score, points, reasons } = item;
  const { name, city, destination } = institute;
  const saved = saving.isPending ? saving.variables.body.saved : item.saved;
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
            {`${city}, ${DESTINATION_NAMES[destination]} · ${level}`}
          </Text>
        </Stack>
        <IconButton
          variant={saved ? "primary" : "plain"}
          icon={saved ? IconBookmarkFilled : IconBookmark}
          label={saved ? t`Remove ${name} from saved` : t`Save ${name}`}
          onPress={() =>
            saving
              .mutateAsync({ params: { id }, body: { saved: !saved } })
              .catch((error: unknown) => toast.error(errorMessage(error)))
          }
        />
      </Stack>
      <Tag tone={tone} label={t`Match ${score} of 100`} />
      <Stack gap="sm" role="list">
        {PARTS.map((part, index) => (
          <Reason key={part} text={reasons[index]} points={points[part]} most={WEIGHTS[part]} />
        ))}
      </Stack>
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          label={t`Start an application`}
          aria-label={t`Start an application to ${name}`}
          disabled={!isOnline}
          onPress={onApply}
        />
        {application && (
          <Button
            compact
            variant="plain"
            label={t`Open my application`}
            aria-label={t`Open my application to ${name}`}
            href={`/applications/${application.id}`}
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
