import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { FormProvider, useFormState, useWatch } from "react-hook-form";
import { InstitutePicker } from "@/features/institutes/institute-picker";
import { Button } from "@/ui/button";
import { FormError } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { submitForm } from "@/ui/submit-form";
import { ApplicationFields } from "./application-fields";
import { type ApplicationFormOptions, useApplicationForm } from "./use-application-form";

interface ApplicationSheetProps extends ApplicationFormOptions {
  onClose: () => void;
  /** Called with the application that was saved, or with the same one if it was already open. */
  onSaved?: (application: Application) => void;
}

/** Starts or edits an application without leaving the screen: first the institute, then the rest. */
export function ApplicationSheet({
  onClose,
  onSaved,
  ...options
}: ApplicationSheetProps): ReactElement {
  const { t } = useLingui();
  const { editing, previous } = options;
  const { form, institute, chooseInstitute, save } = useApplicationForm(options);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const isDraft = useWatch({ control, name: "status" }) === "draft";
  const startTitle = previous ? t`Apply again` : t`Start an application`;
  const startLabel = isDraft ? t`Start the draft` : t`Add the application`;

  function submit(): Promise<unknown> {
    return submitForm(form, async (values) => {
      const application = await save(values);
      if (!application) return;
      onClose();
      onSaved?.(application);
    });
  }

  return (
    <Sheet
      title={editing ? t`Change the details` : startTitle}
      tall={!institute}
      dirty={isDirty}
      onClose={onClose}
      footer={
        institute && (
          <>
            <FormError control={control} />
            <Button label={editing ? t`Save changes` : startLabel} onPress={submit} />
          </>
        )
      }
    >
      {institute ? (
        <FormProvider {...form}>
          <ApplicationFields
            institute={institute}
            editing={editing}
            onChangeInstitute={() => chooseInstitute(undefined)}
          />
        </FormProvider>
      ) : (
        <InstitutePicker onChoose={chooseInstitute} />
      )}
    </Sheet>
  );
}
