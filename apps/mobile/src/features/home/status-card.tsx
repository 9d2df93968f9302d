import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { hasNews } from "@/features/applications/has-news";
import { heldOffers, seasonTally } from "@/features/applications/offers/held-offers";
import { StatusProgress } from "@/features/applications/status-progress";
import { choiceName, courseLine } from "@/features/applications/status-words";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useIsCramped } from "@/ui/use-is-cramped";
import { WrapItem } from "@/ui/wrap-item";

interface StatusCardProps {
  /** The one that has come furthest. */
  application: Application;
  all: Application[];
}

export function StatusCard({ application, all }: StatusCardProps): ReactElement {
  const { t } = useLingui();
  const beside = !useIsCramped();
  const { id, institute } = application;
  const choice = choiceName(application);
  return (
    <Card>
      <Touchable href={`/applications/${id}`} style={styles.link}>
        <Stack row={beside}>
          <Flag destination={institute.destination} />
          <Stack fill={beside} gap="xxs">
            <Heading>{institute.name}</Heading>
            <Text variant="caption" color="muted">
              {courseLine(application)}
            </Text>
          </Stack>
        </Stack>
        <StatusProgress application={application}>
          {choice ? <Tag label={choice} /> : null}
          {hasNews(application) && <Tag tone="blue" label={t`New`} />}
        </StatusProgress>
      </Touchable>
      {all.length > 1 && (
        <>
          <Divider />
          <Stack row wrap gap="sm" style={styles.foot}>
            <WrapItem width={100}>
              <Text variant="caption" color="muted">
                {seasonTally(all)}
              </Text>
            </WrapItem>
            {heldOffers(all).length > 1 ? (
              <Button compact label={t`Compare offers`} href="/offers" />
            ) : (
              <Button compact variant="secondary" label={t`See all`} href="/applications" />
            )}
          </Stack>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.md, borderRadius: radius.sm },
  foot: { marginBottom: -space.xs },
});
