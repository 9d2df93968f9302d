import { t } from "@lingui/core/macro";
import { ApiError } from "@overseas/client/api-error";
import { type Edit, EDIT_CLASH, editBetween, isSameValue } from "@overseas/domain/contract/edit";
import { useRef } from "react";

/** The words for a stored value that does not read well as it is, such as a date or an id. */
type Describe = (name: string, value: unknown) => string | undefined;

type SaveEdit = <Fields extends object, Result>(
  values: Fields,
  send: (edit: Edit<Fields>) => Promise<Result>,
) => Promise<Result>;

function clashMessage(theirs: unknown): string {
  if (typeof theirs !== "string" && typeof theirs !== "number") {
    return t`This has just changed. Save again to put yours in its place.`;
  }
  return t`This has just changed to “${theirs}”. Save again to put yours in its place.`;
}

/**
 * Sends only what differs from the values that the form opened with. If someone else has changed
 * one of those fields since, their value shows beside the typed one, and saving again replaces it.
 */
export function useEdit(opening: object | undefined, describe?: Describe): SaveEdit {
  const seen = useRef<Record<string, unknown>>({ ...opening });

  return async function save(values, send) {
    const edit = editBetween(seen.current, values);
    try {
      const result = await send(edit);
      Object.assign(seen.current, values);
      return result;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== EDIT_CLASH) throw error;
      const news = Object.entries(error.detail).filter(
        ([name, theirs]) => !isSameValue(theirs, seen.current[name]),
      );
      if (news.length === 0) throw error;
      Object.assign(seen.current, error.detail);
      // A field that already holds what was typed is no clash: our own first try may have set it.
      const clashes = news.filter(
        ([name, theirs]) => !isSameValue(theirs, Reflect.get(values, name)),
      );
      if (clashes.length === 0) return save(values, send);
      const fields = clashes.map(([name, theirs]) => [
        name,
        clashMessage(theirs === null ? null : (describe?.(name, theirs) ?? theirs)),
      ]);
      const { status, code, message } = error;
      throw new ApiError(status, { code, message, fields: Object.fromEntries(fields) });
    }
  };
}
