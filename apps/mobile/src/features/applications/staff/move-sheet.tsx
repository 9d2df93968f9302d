import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { latestSeq } from "@overseas/domain/applications/history";
import { pendingChoice } from "@overseas/domain/applications/offer";
import { isFinal, movesFrom, type Status, stepsAhead } from "@overseas/domain/applications/status";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { type ReactElement, useEffect, useState } from "react";
import { FormProvider, useForm, useFormState, useWatch } from "react-hook-form";
import { Banner } from "@/ui/banner";
import { ChipGroup } from "@/ui/chip-group";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import { inOrderStarted } from "../in-order-started";
import { NoteField } from "../note-field";
import { ConditionFields } from "../offers/condition-fields";
import { OfferFields } from "../offers/offer-fields";
import { typedOffer } from "../offers/offer-form";
import type { OfferLetters } from "../offers/offer-letters";
import { courseLine, moveName, standingName } from "../status-words";
import { eventWords } from "../timeline/event-words";
import type { ActionSheetProps } from "./action-sheet-props";
import { LetterField } from "./letter-field";
import { typedMoveSchema } from "./move-form";
import { useMove } from "./use-move";
import { useWithdrawalTicks } from "./use-withdrawal-ticks";
import { WithdrawOthers } from "./withdraw-others";

interface MoveSheetProps extends ActionSheetProps {
  /** Chosen at first, in place of the next status. */
  to?: Status;
  all: Application[];
  letters: OfferLetters;
}

function whatChanged(seen: Application, application: Application): string {
  const latest = application.events.at(-1);
  if (!latest || application.status !== seen.status) {
    const current = standingName(application);
    return t`This has just changed. It is now at ${current}.`;
  }
  const { title, lines = [] } = eventWords(latest, application, "counsellor");
  const change = [title, ...lines].join(". ");
  return t`This has just changed. ${change}. Choose the status again to go on.`;
}

function whereItStands(application: Application): string {
  const current = standingName(application);
  const choice = pendingChoice(application);
  if (!choice) return t`It is at ${current}.`;
  return choice === "accept"
    ? t`The student chose this offer.`
    : t`The student declined this offer.`;
}

function saveLabel(target: string | undefined, withdrawals: number): string {
  if (!target) return t`Choose a status`;
  return withdrawals > 0 ? t`Accept and withdraw ${withdrawals}` : t`Move to ${target}`;
}

/** The next status is chosen already, so the usual move is one more tap. */
export function MoveSheet({
  application,
  to,
  all,
  letters,
  onClose,
}: MoveSheetProps): ReactElement {
  const [seen, setSeen] = useState(application);
  const form = useForm({
    resolver: zodResolver(typedMoveSchema),
    defaultValues: {
      to_status: to ?? stepsAhead(seen.status)[0],
      note: "",
      offer: typedOffer(seen.institute.destination),
      letter: null,
    },
  });
  const { control, clearErrors } = form;
  const { isSubmitting, errors } = useFormState({ control });
  const [chosen, letter] = useWatch({ control, name: ["to_status", "letter"] });
  const move = useMove({ application, seen, letters, onMoved: onClose });

  // If the application changes meanwhile, the choice lapses: nothing unseen is ever moved.
  const hasChanged = !isSubmitting && latestSeq(application) !== latestSeq(seen);
  const shown = hasChanged ? application : seen;
  const from = shown.status;
  const options = movesFrom(from).map((value) => ({ value, label: moveName(from, value) }));
  const target = hasChanged ? undefined : options.find(({ value }) => value === chosen);
  // The banner says more than the refusal that the same change brought about.
  useEffect(() => {
    if (hasChanged && errors.root) clearErrors("root");
  }, [hasChanged, errors.root, clearErrors]);

  const others = inOrderStarted(all).filter(({ id, status }) => id !== seen.id && !isFinal(status));
  const [withdraw_ids, setTicks] = useWithdrawalTicks(others);
  const canWithdraw = chosen === "offer_accepted" && others.length > 0;

  return (
    <FormSheet
      title={t`Move status`}
      subtitle={`${shown.institute.name} · ${courseLine(shown)}`}
      form={form}
      saveLabel={saveLabel(target?.label, canWithdraw ? withdraw_ids.length : 0)}
      destructive={isFinal(chosen)}
      disabled={!target}
      onSave={(values) => move(canWithdraw ? { ...values, withdraw_ids } : values)}
      onClose={onClose}
    >
      {hasChanged ? (
        <Banner icon={IconRefresh} text={whatChanged(seen, application)} />
      ) : (
        <Text color="muted">{whereItStands(seen)}</Text>
      )}
      <ChipGroup
        wrap
        label={t`New status`}
        options={options}
        value={target?.value}
        onChange={(value) => {
          setSeen(application);
          form.setValue("to_status", value);
        }}
      />
      <FormProvider {...form}>
        {chosen === "offer_received" && (
          <>
            <Text variant="caption" color="muted">
              {t`From the letter. All of it is optional, and can be added later.`}
            </Text>
            <OfferFields prefix="offer." />
            <ConditionFields />
            <LetterField
              value={letter}
              onChange={(file) => form.setValue("letter", file, { shouldDirty: true })}
            />
          </>
        )}
        {canWithdraw && (
          <WithdrawOthers others={others} ticked={withdraw_ids} onChange={setTicks} />
        )}
        <NoteField />
      </FormProvider>
    </FormSheet>
  );
}
