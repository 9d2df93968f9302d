import { plural, t } from "@lingui/core/macro";
import { reportFailure } from "@overseas/client/report-failure";
import type { Application } from "@overseas/domain/applications/application";
import { moveApplication } from "@overseas/domain/applications/endpoints";
import { unmetBeforeVisa } from "@overseas/domain/applications/offer";
import { useEffect, useEffectEvent, useState } from "react";
import { toast } from "sonner-native";
import { useClientId } from "@/session/use-client-id";
import { confirm } from "@/ui/confirm";
import { offerDates } from "../offers/offer-form";
import type { OfferLetters } from "../offers/offer-letters";
import { moveName } from "../status-words";
import { confirmPastDates } from "../steps/confirm-past-dates";
import { useApplicationChange } from "../use-application-change";
import { useMoment } from "../use-moment";
import { newEventTrace } from "../write-traces";
import type { Move } from "./move-form";

async function confirmFiling(application: Application): Promise<boolean> {
  const unmet = unmetBeforeVisa(application);
  if (unmet.length === 0) return true;
  const lead = plural(unmet.length, {
    one: "The offer has a term that is not yet met:",
    other: "The offer has # terms that are not yet met:",
  });
  return confirm({
    title: t`File the visa anyway?`,
    message: [lead, ...unmet.map(({ text }) => `• ${text}`)].join("\n"),
    confirmLabel: t`File it anyway`,
    cancelLabel: t`Not yet`,
  });
}

interface MoveOptions {
  application: Application;
  /** As it was when the counsellor chose the move. The server refuses the move if it has changed since. */
  seen: Application;
  letters: OfferLetters;
  onMoved: () => void;
}

/** Asks what must be asked, then moves the status. Resolves to false if the counsellor drew back. */
export function useMove({
  application,
  seen,
  letters,
  onMoved,
}: MoveOptions): (move: Move) => Promise<boolean> {
  const moment = useMoment();
  const { mutateAsync, isError, variables } = useApplicationChange(moveApplication, newEventTrace);
  const idFor = useClientId();
  const [lastTried, setLastTried] = useState<Move>();

  async function finish({ to_status, letter }: Move): Promise<void> {
    const reached = moveName(seen.status, to_status);
    try {
      if (letter) await letters.attach(application, letter);
      toast.success(t`Moved to ${reached}`);
    } catch {
      toast.error(t`Moved to ${reached}, but the letter was not saved. Add it from the offer.`);
    }
  }

  // A move that could not be confirmed at the time may show up once the connection is back.
  const hasTurnedUp = isError && newEventTrace(variables).isIn(application);
  const finishLate = useEffectEvent((move: Move) => finish(move).then(onMoved));
  useEffect(() => {
    if (hasTurnedUp && lastTried) finishLate(lastTried).catch(reportFailure);
  }, [hasTurnedUp, lastTried]);

  return async (move) => {
    if (!(await confirmPastDates(offerDates(move.offer), moment))) return false;
    if (move.to_status === "visa_filed" && !(await confirmFiling(application))) return false;
    const { letter, ...wanted } = move;
    const change = { ...wanted, from_status: seen.status };
    setLastTried(move);
    await mutateAsync({
      params: { id: seen.id },
      body: { ...change, id: idFor(change), last_event_id: seen.events.at(-1)?.id },
    });
    await finish(move);
    return true;
  };
}
