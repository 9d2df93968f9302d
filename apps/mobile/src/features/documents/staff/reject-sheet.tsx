import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { reviewDocument } from "@overseas/domain/documents/endpoints";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { toast } from "sonner-native";
import { Chip } from "@/ui/chip";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { Stack } from "@/ui/stack";
import type { HeldEntry } from "../checklist";
import { useDocumentChange } from "../use-document-change";

interface RejectSheetProps {
  entry: HeldEntry;
  onClose: () => void;
}

export function RejectSheet({
  entry: { document, label },
  onClose,
}: RejectSheetProps): ReactElement {
  const { t } = useLingui();
  const review = useDocumentChange(
    reviewDocument,
    document.student_id,
    ({ id, status }) => id === document.id && status === "rejected",
  );
  const form = useForm({
    resolver: zodResolver(reviewDocument.body),
    defaultValues: { status: "rejected", reject_reason: "" },
  });
  const commonReasons = [t`Too blurred to read`, t`A page is missing`, t`It has expired`];
  const typed = useWatch({ control: form.control, name: "reject_reason" })?.trim() ?? "";
  const isGiven = (reason: string): boolean => typed.toLowerCase().includes(reason.toLowerCase());

  function addReason(reason: string): void {
    if (isGiven(reason)) return;
    const joined = typed ? `${typed.replace(/\.$/, "")}. ${reason}` : reason;
    form.setValue("reject_reason", joined, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      destructive
      title={t`Reject ${label}`}
      subtitle={t`The student sees your reason, and can upload it again.`}
      form={form}
      saveLabel={t`Reject document`}
      onSave={async (body) => {
        await review.mutateAsync({ params: { id: document.id }, body });
        toast.success(t`${label} rejected`);
      }}
      onClose={onClose}
    >
      <FormTextField multiline control={form.control} name="reject_reason" label={t`Reason`} />
      <Stack row wrap gap="sm">
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={isGiven(reason)}
            onPress={() => addReason(reason)}
          />
        ))}
      </Stack>
    </FormSheet>
  );
}
