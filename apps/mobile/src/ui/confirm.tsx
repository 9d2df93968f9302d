import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { create } from "zustand";
import { Button } from "./button";
import { SheetFrame } from "./sheet-frame";
import { Text } from "./text";

interface Question {
  title: string;
  message?: string;
  /** Names the act, such as "Cancel booking". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asking {
  question?: Question & { answer: (yes: boolean) => void };
}

const useAsking = create<Asking>(() => ({}));

/** Asks in a sheet, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useAsking.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useAsking.setState({ question: undefined });
      resolve(yes);
    }
    useAsking.setState({ question: { ...question, answer } });
  });
}

/** Shows the open question. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useLingui();
  const question = useAsking((state) => state.question);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <SheetFrame
      title={question.title}
      onClose={decline}
      footer={
        <>
          <Button
            label={question.confirmLabel}
            variant={question.destructive ? "destructive" : "primary"}
            onPress={() => question.answer(true)}
          />
          <Button
            label={question.cancelLabel ?? t`Not now`}
            variant="secondary"
            onPress={decline}
          />
        </>
      }
    >
      {question.message ? <Text color="muted">{question.message}</Text> : null}
    </SheetFrame>
  );
}
