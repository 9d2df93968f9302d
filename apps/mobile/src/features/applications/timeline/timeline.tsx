import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { omittedEvents } from "@overseas/domain/applications/history";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useProfile } from "@/session/use-profile";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { errorMessage } from "@/ui/error-message";
import { Heading } from "@/ui/heading";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { useWholeApplication } from "../use-applications";
import { Entry } from "./entry";
import { timelineEntries } from "./timeline-entries";

/** History is only added to, so two copies of it can simply be put together. */
function merged(...copies: StatusEvent[][]): StatusEvent[] {
  const bySeq = new Map(copies.flat().map((event) => [event.seq, event]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

interface TimelineProps {
  application: Application;
  /** Given for a counsellor, who is shown what the student has yet to see. */
  studentName?: string;
}

export function Timeline({ application: listed, studentName }: TimelineProps): ReactElement {
  const { t } = useLingui();
  const offline = !useIsOnline();
  const whole = useWholeApplication(listed);
  const application = { ...listed, events: merged(whole.data?.events ?? [], listed.events) };
  const entries = timelineEntries(application, useProfile(), useNow());
  const omitted = omittedEvents(application);
  return (
    <Card>
      <Heading>{t`Timeline`}</Heading>
      {omitted > 0 && (
        <Button
          compact
          variant="secondary"
          label={plural(omitted, { one: "Show # earlier entry", other: "Show # earlier entries" })}
          disabled={offline}
          onPress={() => whole.refetch()}
        />
      )}
      {whole.isError && <Banner tone="red" text={errorMessage(whole.error)} />}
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
