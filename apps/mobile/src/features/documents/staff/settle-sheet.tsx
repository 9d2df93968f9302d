import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { SETTLEMENTS } from "@overseas/domain/documents/document";
import { settleRejection } from "@overseas/domain/documents/endpoints";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { toast } from "sonner-native";
import { ChipGroup } from "@/ui/chip-group";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import type { HeldEntry } from "../checklist";
import { settlementName } from "../document-words";
import { RejectionNote } from "../rejection-note";
import { useDocumentChange } from "../use-document-change";

interface SettleSheetProps {
  entry: HeldEntry;
  onClose: () => void;
}

export function SettleSheet({
  entry: { document, label },
  onClose,
}: SettleSheetProps): ReactElement {
  const { t } = useLingui();
  const settling = useDocumentChange(
    settleRejection,
    document.student_id,
    ({ id, settled_as }, { body }) => id === document.id && settled_as === body?.settled_as,
  );
  const form = useForm({ resolver: zodResolver(settleRejection.body) });
  const chosen = useWatch({ control: form.control, name: "settled_as" });
  const effects = {
    completed: t`This file stays among their current papers, beside what they added.`,
    not_needed: t`This file stays only in the history, and frees its place.`,
  };

  return (
    <FormSheet
      title={t`Settle ${label}`}
      subtitle={t`The student is no longer asked to upload it again.`}
      form={form}
      saveLabel={t`Settle the rejection`}
      disabled={!chosen}
      onSave={async (body) => {
        await settling.mutateAsync({ params: { id: document.id }, body });
        toast.success(t`${label} settled`);
      }}
      onClose={onClose}
    >
      <RejectionNote document={document} />
      <ChipGroup
        wrap
        label={t`Why`}
        options={SETTLEMENTS.map((value) => ({ value, label: settlementName(value) }))}
        value={chosen}
        onChange={(value) => form.setValue("settled_as", value)}
      />
      <Text variant="caption" color="muted">
        {chosen ? effects[chosen] : t`Say why. The rejection and its reason stay on record.`}
      </Text>
    </FormSheet>
  );
}
