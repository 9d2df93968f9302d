import { startSession } from "@/session/session";
import { ENGINES } from "./engines";

/** Resolves once the remembered account, if there is one, is open. */
export function startApp(): Promise<void> {
  return startSession(async () => ENGINES);
}
