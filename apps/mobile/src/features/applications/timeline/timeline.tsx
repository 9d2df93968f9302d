import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { omittedEvents } from "@overseas/domain/applications/history";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { Entry } from "./entry";
import { timelineEntries } from "./timeline-entries";
import { useWholeTimeline } from "./use-whole-timeline";

interface TimelineProps {
  application: Application;
  /** Given for a counsellor, who is shown what the student has yet to see. */
  studentName?: string;
}

export function Timeline({ application: listed, studentName }: TimelineProps): ReactElement {
  const { t } = useLingui();
  const offline = !useIsOnline();
  const { application, query } = useWholeTimeline(listed);
  const entries = timelineEntries(application, useProfile(), useNow());
  const omitted = omittedEvents(application);
  return (
    <Card>
      <Heading>{t`Timeline`}</Heading>
      {omitted > 0 && (
        <Text variant="caption" color="muted">
          {plural(omitted, {
            one: "# earlier entry has not loaded yet.",
            other: "# earlier entries have not loaded yet.",
          })}
        </Text>
      )}
      {omitted > 0 && query.isError && !offline && (
        <Button compact variant="secondary" label={t`Try again`} onPress={() => query.refetch()} />
      )}
      <View role="list" aria-label={t`Timeline`}>
        {entries.map((entry) => (
          <Entry
            key={entry.key}
            entry={entry}
            newLabel={studentName ? t`Not seen by ${studentName}` : t`New`}
            isLast={entry === entries.at(-1)}
          />
        ))}
      </View>
    </Card>
  );
}
