import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasEverMoved } from "@overseas/domain/applications/history";
import { isFinal } from "@overseas/domain/applications/status";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { StatusProgress } from "@/features/applications/status-progress";
import { useDiscardDraft } from "@/features/applications/use-discard-draft";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { goBack } from "@/ui/go-back";
import { Stack } from "@/ui/stack";
import { useIsOnline } from "@/ui/use-is-online";

/** How far an application has come, with what the student can do to a draft or a closed one. */
export function StandingCard({ application }: { application: Application }): ReactElement {
  const { t } = useLingui();
  const offline = !useIsOnline();
  const discard = useDiscardDraft(application);
  const [sheet, setSheet] = useState<"editing" | "previous">();
  const { id, student_id, status } = application;
  return (
    <Card>
      <StatusProgress application={application} />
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
      {sheet && (
        <ApplicationSheet
          studentId={student_id}
          {...{ [sheet]: application }}
          onClose={() => setSheet(undefined)}
          onSaved={(saved) => saved.id !== id && router.push(`/applications/${saved.id}`)}
        />
      )}
    </Card>
  );
}
