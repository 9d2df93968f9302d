import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { reviewDocument } from "@overseas/domain/documents/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { FormError, FormTextField } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { Stack } from "@/ui/stack";
import { submitForm } from "@/ui/submit-form";
import { useReview } from "./use-review";

interface RejectSheetProps {
  documentId: string;
  label: string;
  onClose: () => void;
}

export function RejectSheet({ documentId, label, onClose }: RejectSheetProps): ReactElement {
  const { t } = useLingui();
  const review = useReview();
  const form = useForm({
    resolver: zodResolver(reviewDocument.body),
    defaultValues: { status: "rejected", reject_reason: "" },
  });
  const commonReasons = [t`Too blurred to read`, t`A page is missing`, t`It has expired`];

  const addReason = (reason: string): void => {
    const typed = form.getValues("reject_reason")?.trim();
    const joined = typed ? `${typed.replace(/\.$/, "")}. ${reason}` : reason;
    form.setValue("reject_reason", joined, { shouldDirty: true, shouldValidate: true });
  };
  const reject = (): Promise<unknown> =>
    submitForm(form, async (body) => {
      await review.mutateAsync({ params: { id: documentId }, body });
      onClose();
      toast.success(t`${label} rejected`);
    });

  return (
    <Sheet
      title={t`Reject ${label}`}
      subtitle={t`The student sees your reason, and can upload it again.`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button variant="destructive" label={t`Reject document`} onPress={reject} />
        </>
      }
    >
      <FormTextField multiline control={form.control} name="reject_reason" label={t`Reason`} />
      <Stack row wrap gap="sm">
        {commonReasons.map((reason) => (
          <Chip key={reason} label={reason} onPress={() => addReason(reason)} />
        ))}
      </Stack>
    </Sheet>
  );
}
