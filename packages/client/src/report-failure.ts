import { ApiError } from "./api-error.ts";

type Reporter = (error: unknown) => void;

const reporters = new Set<Reporter>();

/** Returns the function that stops listening. */
export function onFailure(reporter: Reporter): () => void {
  reporters.add(reporter);
  return () => void reporters.delete(reporter);
}

/** An outage, an ended sign-in and a student who was handed over are part of an ordinary day. */
function isOrdinary(error: unknown): boolean {
  return error instanceof ApiError && (error.isTransient || [401, 404].includes(error.status));
}

/** The `catch` of work that nobody awaits, so that no screen could show its failure. */
export function reportFailure(error: unknown): void {
  if (isOrdinary(error)) return;
  for (const reporter of reporters) reporter(error);
}
