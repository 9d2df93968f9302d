import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { moveApplication } from "@overseas/domain/applications/endpoints";
import { isFinal, movesFrom, stepsAhead } from "@overseas/domain/applications/status";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { type ReactElement, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { toast } from "sonner-native";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { FormError, FormTextField } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { submitForm } from "@/ui/submit-form";
import { Text } from "@/ui/text";
import { moveName, standingName } from "../status-words";
import { useApplicationChange } from "../use-applications";
import { useClientId } from "@/session/use-client-id";
import type { ActionSheetProps } from "./action-sheet-props";

const formSchema = moveApplication.body.pick({ to_status: true, note: true });

/** The next step is chosen already, so the usual move is one more tap. */
export function MoveSheet({ application, onClose }: ActionSheetProps): ReactElement {
  const { t } = useLingui();
  const { id, status, events, institute } = application;
  const [openedAt] = useState(status);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { to_status: stepsAhead(status)[0], note: "" },
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const [chosen, note] = useWatch({ control, name: ["to_status", "note"] });
  const move = useApplicationChange(moveApplication);
  const idFor = useClientId();

  // If the application moves elsewhere meanwhile, the choice lapses; it never slides on a step.
  const from = isSubmitting ? (move.variables?.body.from_status ?? status) : status;
  const options = movesFrom(from).map((value) => ({ value, label: moveName(from, value) }));
  const target = options.find(({ value }) => value === chosen)?.label;
  const current = standingName(application);
  const name = institute.name;

  function save(): Promise<unknown> {
    return submitForm(form, async (values) => {
      const change = { ...values, from_status: status };
      const body = { ...change, id: idFor(change), last_event_id: events.at(-1)?.id };
      const reached = standingName(await move.mutateAsync({ params: { id }, body }));
      toast.success(t`Moved to ${reached}`);
      onClose();
    });
  }

  return (
    <Sheet
      title={t`Move status`}
      dirty={Boolean(note)}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={target ? t`Move to ${target}` : t`Choose a status`}
            variant={chosen && isFinal(chosen) ? "destructive" : "primary"}
            disabled={!target}
            onPress={save}
          />
        </>
      }
    >
      {from === openedAt ? (
        <Text color="muted">{t`${name} is at ${current}.`}</Text>
      ) : (
        <Banner icon={IconRefresh} text={t`This has just changed. It is now at ${current}.`} />
      )}
      <ChipGroup
        wrap
        label={t`New status`}
        options={options}
        value={chosen}
        onChange={(value) => form.setValue("to_status", value)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t`Note`}
        hint={t`Optional. The student sees it.`}
        multiline
      />
    </Sheet>
  );
}
