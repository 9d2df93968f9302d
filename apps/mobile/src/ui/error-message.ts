import { t } from "@lingui/core/macro";

/** The words to show for a failed call. Only the API client's errors, which have a code, are fit to show. */
export function errorMessage(error: unknown): string {
  return error instanceof Error && "code" in error
    ? error.message
    : t`Something went wrong. Try again.`;
}
