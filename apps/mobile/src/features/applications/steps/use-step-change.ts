import { ApiError } from "@overseas/client/api-error";
import type { Application } from "@overseas/domain/applications/application";
import { editStep } from "@overseas/domain/applications/endpoints";
import type { Step } from "@overseas/domain/applications/step";
import { EDIT_CLASH } from "@overseas/domain/contract/edit";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { useApplicationChange } from "../use-application-change";
import { holdsEdit } from "../write-traces";

type State = Step["state"];

interface StepChange {
  edit: (body: BodyOf<typeof editStep>) => Promise<Application>;
  /** Refused if the step is no longer in the state `from`, unless it has already reached `to`. */
  setState: (from: State, to: State, note?: string | null) => Promise<void>;
}

export function useStepChange({ id, application_id }: Step): StepChange {
  const { mutateAsync } = useApplicationChange(editStep, ({ body }) => ({
    applicationId: application_id,
    isIn: ({ steps }) =>
      holdsEdit(
        steps.find((step) => step.id === id),
        body,
      ),
  }));
  const edit: StepChange["edit"] = (body) => mutateAsync({ params: { id }, body });

  return {
    edit,
    async setState(from, to, note) {
      try {
        await edit({ state: to, was: { state: from }, note });
      } catch (error) {
        const isThere =
          error instanceof ApiError && error.code === EDIT_CLASH && error.detail.state === to;
        // A note that came too late was not stored, and its writer must know.
        if (!isThere || note) throw error;
      }
    },
  };
}
