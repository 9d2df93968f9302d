import { reportFailure } from "@overseas/client/report-failure";
import { startSession } from "@/session/session";
import { downloadRest } from "./download-rest";
import { isAtFrontDoor, showFrontDoor } from "./front-door";

async function showScreens(): Promise<void> {
  const [closeFrontDoor, { startRouter }] = await Promise.all([
    isAtFrontDoor() ? showFrontDoor() : undefined,
    downloadRest(),
  ]);
  closeFrontDoor?.();
  startRouter();
}

/** No account or route opens until the whole app is in memory, so no screen can fail to load later. */
export function startApp(): Promise<void> {
  const started = startSession(async () => (await downloadRest()).ENGINES);
  started.then(showScreens).catch(reportFailure);
  return started;
}
