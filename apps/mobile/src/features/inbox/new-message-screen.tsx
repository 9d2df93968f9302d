import { zodResolver } from "@hookform/resolvers/zod";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { wordsSchema } from "@overseas/domain/messages/message";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { markedName } from "@/features/caseload/student-name";
import { useRoster } from "@/features/caseload/use-roster";
import { inboxOf } from "@/features/messages/message-engine";
import { useAccount } from "@/session/use-account";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { FormError, FormTextField } from "@/ui/form-fields";
import { goBack } from "@/ui/go-back";
import { Screen } from "@/ui/screen";
import { Sheet } from "@/ui/sheet";
import { submitForm } from "@/ui/submit-form";
import { useUnsavedGuard } from "@/ui/use-unsaved-guard";
import { RecipientPicker } from "./recipient-picker";

const NAMES_SHOWN = 3;

/** Chooses students, and then opens the one's thread or writes one message to them all. */
export function NewMessageScreen(): ReactElement {
  const { t } = useLingui();
  const inbox = inboxOf(useAccount());
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const [isWriting, setIsWriting] = useState(false);
  // The form outlives its sheet, so that the choice of students can be changed without losing the words.
  const form = useForm({ resolver: zodResolver(wordsSchema), defaultValues: { body: "" } });
  const letGo = useUnsavedGuard(form);
  const chosen = useRoster({}).data?.filter(({ id }) => chosenIds.has(id)) ?? [];

  const students = plural(chosen.length, { one: "# student", other: "# students" });
  const firstNames = chosen.slice(0, NAMES_SHOWN).map(markedName).join(", ");
  const others = chosen.length - NAMES_SHOWN;
  const names = others > 0 ? t`${firstNames} and ${others} more` : firstNames;

  function goOn(): void {
    const [first] = chosen;
    if (first && chosen.length === 1 && !form.getValues("body"))
      router.replace(`/staff/inbox/${first.id}`);
    else setIsWriting(true);
  }

  async function send({ body }: { body: string }): Promise<void> {
    const isSure = await confirm({
      title: t`Send to ${students}?`,
      message: t`${names}. A message cannot be taken back.`,
      confirmLabel: t`Send to ${students}`,
    });
    if (!isSure) return;
    await inbox.queueToSeveral(
      chosen.map(({ id }) => id),
      body,
    );
    letGo();
    goBack("/staff/inbox");
    toast.success(t`On its way to ${students}`);
  }

  return (
    <Screen
      scroll={false}
      back="/staff/inbox"
      title={t`New message`}
      subtitle={t`To one student, or to several`}
      footer={
        <Button
          label={chosen.length === 0 ? t`Choose who gets it` : t`Write to ${students}`}
          disabled={chosen.length === 0}
          onPress={goOn}
        />
      }
    >
      <RecipientPicker chosen={chosenIds} onChange={setChosenIds} />
      <Sheet
        open={isWriting}
        title={t`To ${students}`}
        subtitle={names}
        onClose={() => setIsWriting(false)}
        footer={
          <>
            <FormError control={form.control} />
            <Button label={t`Send`} onPress={() => submitForm(form, send)} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="body"
          label={t`Message`}
          hint={t`Each gets it in their own conversation, and sees no other name. Their questions stay in To answer.`}
          multiline
          autoFocus
        />
      </Sheet>
    </Screen>
  );
}
