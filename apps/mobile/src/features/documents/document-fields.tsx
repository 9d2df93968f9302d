import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { DOCUMENT_CATEGORIES } from "@overseas/domain/documents/document";
import { uploadDocument } from "@overseas/domain/documents/endpoints";
import type { ReactElement } from "react";
import { Controller, useForm, type UseFormReturn } from "react-hook-form";
import { useProfile } from "@/session/use-profile";
import { ChipGroup } from "@/ui/chip-group";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { Text } from "@/ui/text";
import type { DocumentDetails } from "./document-outbox";
import { categoryName } from "./document-words";
import { isParticular, type UploadTarget } from "./upload-target";

export function useDocumentForm({ details }: UploadTarget): UseFormReturn<DocumentDetails> {
  return useForm<DocumentDetails>({
    resolver: zodResolver(uploadDocument.body),
    defaultValues: { ...details, application_id: details.application_id ?? "" },
  });
}

interface DocumentFieldsProps {
  form: UseFormReturn<DocumentDetails>;
  target: UploadTarget;
  applications: Application[];
}

/** Whatever the checklist does not already say of a new document, and for staff, what adding it means. */
export function DocumentFields({
  form: { control },
  target: { entry },
  applications,
}: DocumentFieldsProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const categories = DOCUMENT_CATEGORIES.map((value) => ({ value, label: categoryName(value) }));
  const choices = applications.map(({ id, institute, course }) => ({
    value: id,
    label: `${institute.name} · ${course}`,
  }));
  return (
    <>
      {!entry && (
        <>
          <FormTextField
            control={control}
            name="type"
            label={t`What is it?`}
            hint={t`Such as a recommendation letter`}
          />
          <Controller
            control={control}
            name="category"
            render={({ field }) => (
              <ChipGroup
                wrap
                label={t`Category`}
                options={categories}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {choices.length > 0 && (!entry || isParticular(entry)) && (
        <FormSelectField
          control={control}
          name="application_id"
          label={t`For`}
          options={[{ value: "", label: t`Any application` }, ...choices]}
        />
      )}
      {isStaff && (
        <Text variant="caption" color="muted">
          {t`Check that it is this student's. By adding it you verify it, and the student is told.`}
        </Text>
      )}
    </>
  );
}
