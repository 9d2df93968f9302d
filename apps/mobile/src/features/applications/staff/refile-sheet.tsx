import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { refileApplication } from "@overseas/domain/applications/endpoints";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useClientId } from "@/session/use-client-id";
import { FormSelectField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import { IntakeField } from "../intake-field";
import { NoteField } from "../note-field";
import { useApplicationChange } from "../use-application-change";
import { useOrTwin } from "../use-or-twin";
import { newApplicationTrace } from "../write-traces";
import type { ActionSheetProps } from "./action-sheet-props";

interface RefileSheetProps extends ActionSheetProps {
  onSaved?: (application: Application) => void;
}

export function RefileSheet({
  application: { id, institute, course, intake },
  onSaved,
  onClose,
}: RefileSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(refileApplication.body),
    defaultValues: { intake, status: "visa_filed", note: "" },
  });
  const refile = useApplicationChange(refileApplication, newApplicationTrace);
  const idFor = useClientId();
  const orTwin = useOrTwin();
  return (
    <FormSheet
      title={t`Refile the visa`}
      subtitle={`${institute.name} · ${course}`}
      form={form}
      saveLabel={t`Refile`}
      onSave={async (values) => {
        const body = { ...values, id: idFor(values) };
        const refiled = await orTwin(refile.mutateAsync({ params: { id }, body }));
        onSaved?.(refiled);
      }}
      onClose={onClose}
    >
      <Text color="muted">
        {t`A linked application carries on with the same offer. The refusal stays on this one.`}
      </Text>
      <FormSelectField
        control={form.control}
        name="status"
        label={t`The new file`}
        options={[
          { value: "visa_filed", label: t`Has gone in` },
          { value: "offer_accepted", label: t`Is being prepared` },
        ]}
      />
      <FormProvider {...form}>
        <IntakeField destination={institute.destination} />
        <NoteField />
      </FormProvider>
    </FormSheet>
  );
}
