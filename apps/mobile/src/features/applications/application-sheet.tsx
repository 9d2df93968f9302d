import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasEverMoved } from "@overseas/domain/applications/history";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { FormError, FormTextField } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { ApplicationFields } from "./application-fields";
import { type ApplicationFormOptions, useApplicationForm } from "./use-application-form";

interface ApplicationSheetProps extends Omit<ApplicationFormOptions, "onSaved"> {
  onClose: () => void;
  onSaved?: (application: Application) => void;
}

/** Starts or edits an application without leaving the screen. */
export function ApplicationSheet({
  onClose,
  onSaved,
  ...options
}: ApplicationSheetProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const { editing, previous } = options;
  const { save, ...fields } = useApplicationForm({
    ...options,
    onSaved(application) {
      onClose();
      onSaved?.(application);
    },
  });
  const { control } = fields.form;
  const { isDirty } = useFormState({ control });
  const startTitle = previous ? t`Apply again` : t`Start an application`;
  return (
    <Sheet
      title={editing ? t`Change the details` : startTitle}
      tall={!fields.institute}
      dirty={isDirty}
      onClose={onClose}
      footer={
        fields.institute && (
          <>
            <FormError control={control} />
            <Button label={editing ? t`Save changes` : t`Start the draft`} onPress={save} />
          </>
        )
      }
    >
      <ApplicationFields {...fields} instituteIsFixed={editing && hasEverMoved(editing)}>
        {editing && isStaff && (
          <FormTextField
            control={control}
            name="note"
            label={t`Note`}
            hint={t`Optional. The student sees it.`}
            multiline
          />
        )}
      </ApplicationFields>
    </Sheet>
  );
}
