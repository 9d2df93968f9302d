// The bundle's entry. The router loads a route file only to draw it, and an app that
// the system wakes draws nothing, so whatever has to run then is started from here.
import { startApp } from "@/startup/start-app";
import { backgroundChecks } from "@/device/background-checks";
import { startCrashReports } from "@/device/crash-reports";
import { syncAccount } from "@/session/session";

startCrashReports();
const started = startApp();
backgroundChecks.define(() => started.then(syncAccount));
