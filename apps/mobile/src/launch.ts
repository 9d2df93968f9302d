// The bundle's entry. The router loads a route file only to draw it, and an app that
// the system wakes draws nothing, so whatever has to run then is started from here.
import "expo-router/entry";
import "@/device/random-uuid";
import "@/ui/activate-english";
import { backgroundChecks } from "@/device/background-checks";
import { startCrashReports } from "@/device/crash-reports";
import { startSession, syncAccount } from "@/session/session";
import { loadSignedInCode } from "@/startup/load-signed-in-code";

startCrashReports();
const started = startSession(loadSignedInCode);
// With nobody signed in, a browser fetches it while they type.
void started.then(loadSignedInCode);
backgroundChecks.define(() => started.then(syncAccount));
