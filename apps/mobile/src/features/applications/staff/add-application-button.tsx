import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/ui/button";
import { useIsOnline } from "@/ui/use-is-online";
import { ApplicationSheet } from "../application-sheet";

/** For a student's page, on which it then opens the application. */
export function AddApplicationButton({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  const offline = !useIsOnline();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={IconPlus}
        label={t`Add application`}
        disabled={offline}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <ApplicationSheet
          studentId={studentId}
          onClose={() => setAdding(false)}
          onSaved={({ id }) => router.setParams({ section: "applications", application_id: id })}
        />
      )}
    </>
  );
}
