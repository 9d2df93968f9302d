import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasEverMoved } from "@overseas/domain/applications/history";
import { isFinal } from "@overseas/domain/applications/status";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "@/ui/use-is-online";
import { RelatedDocumentsRow } from "@/features/documents/related-documents-row";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { goBack } from "@/ui/go-back";
import { Heading } from "@/ui/heading";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { useNow } from "@/ui/use-now";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { ApplicationStanding } from "@/features/applications/application-standing";
import { standingName } from "@/features/applications/status-words";
import { StepDoneButton } from "@/features/applications/step-done-button";
import { Timeline } from "@/features/applications/timeline";
import { applicationTone } from "@/features/applications/urgency";
import { useDiscardDraft } from "@/features/applications/use-discard-draft";
import { useSeenMark } from "@/features/applications/use-seen-mark";

interface ApplicationDetailProps {
  application: Application;
  /** The student's applications, among which are this one's earlier and later tries. */
  all: Application[];
  onRefresh: () => Promise<unknown>;
}

export function ApplicationDetail({
  application,
  all,
  onRefresh,
}: ApplicationDetailProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const offline = !useIsOnline();
  const seen_seq = useSeenMark(application);
  const discard = useDiscardDraft(application);
  const [sheet, setSheet] = useState<"editing" | "previous">();
  const { id, student_id, institute, course, intake, status, next_step } = application;
  const tries = all.filter(
    (other) =>
      other.id === application.previous_application_id || other.previous_application_id === id,
  );

  const standing = (
    <Card tone={applicationTone(application, "student", now)}>
      <ApplicationStanding application={application} />
      {next_step?.owner === "student" && <StepDoneButton id={id} step={next_step} />}
      {isFinal(status) && (
        <Button
          compact
          variant="secondary"
          icon={IconRepeat}
          label={t`Apply again`}
          disabled={offline}
          onPress={() => setSheet("previous")}
        />
      )}
      {!hasEverMoved(application) && (
        <Stack row wrap gap="sm">
          <Button
            compact
            variant="secondary"
            label={t`Edit draft`}
            disabled={offline}
            onPress={() => setSheet("editing")}
          />
          <Button
            compact
            variant="destructive"
            label={t`Discard`}
            disabled={offline}
            onPress={async () => {
              if (await discard()) goBack("/applications");
            }}
          />
        </Stack>
      )}
    </Card>
  );

  return (
    <Screen
      wide
      title={institute.name}
      subtitle={`${course} · ${intake}`}
      back="/applications"
      onRefresh={onRefresh}
    >
      {standing}
      <Columns
        left={
          <Card>
            <Heading>{t`Timeline`}</Heading>
            <Timeline application={{ ...application, seen_seq }} />
          </Card>
        }
        right={
          <>
            <RowGroup>
              <RelatedDocumentsRow application={application} />
              {tries.map((other) => (
                <Row
                  key={other.id}
                  icon={IconHistory}
                  tone="violet"
                  title={
                    other.previous_application_id === id ? t`Applied again` : t`Earlier application`
                  }
                  subtitle={`${other.institute.name} · ${other.intake} · ${standingName(other)}`}
                  href={`/applications/${other.id}`}
                />
              ))}
            </RowGroup>
            <Button
              icon={IconMessageCircle}
              label={t`Ask about this application`}
              href={`/messages?application_id=${id}`}
            />
          </>
        }
      />
      {sheet && (
        <ApplicationSheet
          studentId={student_id}
          {...{ [sheet]: application }}
          onClose={() => setSheet(undefined)}
          onSaved={(saved) => saved.id !== id && router.push(`/applications/${saved.id}`)}
        />
      )}
    </Screen>
  );
}
