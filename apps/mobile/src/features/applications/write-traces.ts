import type { Application } from "@overseas/domain/applications/application";
import { isSameValue } from "@overseas/domain/contract/edit";

/** What a write leaves behind, by which to tell that it arrived when its reply did not. */
export interface WriteTrace {
  applicationId: string | undefined;
  isIn: (application: Application) => boolean;
}

interface WithClientId {
  body?: { id?: string };
}

export function newApplicationTrace({ body }: WithClientId): WriteTrace {
  return { applicationId: body?.id, isIn: () => true };
}

export function newEventTrace({
  params,
  body,
}: WithClientId & { params: { id: string } }): WriteTrace {
  return {
    applicationId: params.id,
    isIn: ({ events }) => events.some(({ id }) => id === body?.id),
  };
}

/** Whether each field that an edit changes already has its new value. */
export function holdsEdit(current: object | undefined, edit: { was?: object } = {}): boolean {
  return Object.entries(edit)
    .filter(([name]) => Object.hasOwn(edit.was ?? {}, name))
    .every(([name, value]) => isSameValue(Reflect.get(current ?? {}, name), value));
}
