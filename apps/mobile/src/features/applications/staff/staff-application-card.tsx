import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasEverMoved, standingMoves } from "@overseas/domain/applications/history";
import { isFinal } from "@overseas/domain/applications/status";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "@/ui/use-is-online";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { useNow } from "@/ui/use-now";
import { ApplicationSheet } from "../application-sheet";
import { ApplicationSummary } from "../application-summary";
import { StepDoneButton } from "../step-done-button";
import { Timeline } from "../timeline";
import { applicationTone } from "../urgency";
import { useDiscardDraft } from "../use-discard-draft";
import { MoveSheet } from "./move-sheet";
import { NoteSheet } from "./note-sheet";
import { StepSheet } from "./step-sheet";
import { TakeBackSheet } from "./take-back-sheet";

type Action = "move" | "note" | "step" | "take_back" | "details" | "again";

interface StaffApplicationCardProps {
  application: Application;
  /** The closed application that this one follows. */
  previous: Application | undefined;
  startsOpen: boolean;
}

/** An application with all that a counsellor can do to it. Its timeline and rarer actions fold away. */
export function StaffApplicationCard({
  application,
  previous,
  startsOpen,
}: StaffApplicationCardProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const offline = !useIsOnline();
  const discard = useDiscardDraft(application);
  const [isOpen, setOpen] = useState(startsOpen);
  const [action, setAction] = useState<Action>();
  const { id, student_id, status, next_step, events, institute } = application;
  const isClosed = isFinal(status);
  const earlier = previous && `${previous.institute.name}, ${previous.intake}`;

  const onClose = (): void => setAction(undefined);
  const sheets: Record<Action, ReactElement> = {
    move: <MoveSheet application={application} onClose={onClose} />,
    note: <NoteSheet application={application} onClose={onClose} />,
    step: <StepSheet application={application} onClose={onClose} />,
    take_back: <TakeBackSheet application={application} onClose={onClose} />,
    details: <ApplicationSheet studentId={student_id} editing={application} onClose={onClose} />,
    again: <ApplicationSheet studentId={student_id} previous={application} onClose={onClose} />,
  };
  const opens = (
    chosen: Action,
  ): { compact: true; variant: "secondary"; disabled: boolean; onPress: () => void } => ({
    compact: true,
    variant: "secondary",
    disabled: offline,
    onPress: () => setAction(chosen),
  });

  return (
    <Card aria-label={institute.name} tone={applicationTone(application, "counsellor", now)}>
      <ApplicationSummary
        application={application}
        tag={earlier ? <Tag icon={IconRepeat} tone="violet" label={t`Follows ${earlier}`} /> : null}
      />
      <Stack row wrap gap="sm">
        {isClosed ? (
          <Button {...opens("again")} icon={IconRepeat} label={t`Apply again`} />
        ) : (
          <Button
            {...opens("move")}
            variant={isOpen ? "primary" : "secondary"}
            icon={IconArrowRight}
            label={t`Move status`}
          />
        )}
        <Button
          compact
          variant="plain"
          icon={isOpen ? IconChevronUp : IconChevronDown}
          label={isOpen ? t`Less` : t`Timeline and more`}
          onPress={() => setOpen(!isOpen)}
        />
      </Stack>
      {isOpen && (
        <>
          <Stack row wrap gap="sm">
            <Button {...opens("note")} label={t`Add a note`} />
            {!isClosed && <Button {...opens("step")} label={t`Set next step`} />}
            {status === "visa_granted" && next_step && <StepDoneButton id={id} step={next_step} />}
            {!isClosed && <Button {...opens("details")} label={t`Change course or intake`} />}
            {standingMoves(events).length > 0 && (
              <Button {...opens("take_back")} label={t`Take back last move`} />
            )}
            {!hasEverMoved(application) && (
              <Button
                compact
                variant="destructive"
                label={t`Discard`}
                disabled={offline}
                onPress={discard}
              />
            )}
          </Stack>
          <Divider />
          <Timeline application={application} />
        </>
      )}
      {action && sheets[action]}
    </Card>
  );
}
