// The bundle's entry. The router loads a route file only to draw it, and an app that
// the system wakes draws nothing, so whatever has to run then is started from here.
// On the web only bare imports run in order: any other runs at its first use.
import "@/startup/runtime";
import "@/device/random-uuid";
import "@/ui/activate-english";
import { backgroundChecks } from "@/device/background-checks";
import { startCrashReports } from "@/device/crash-reports";
import { syncAccount } from "@/session/session";
import { startApp } from "@/startup/start-app";

startCrashReports();
const started = startApp();
backgroundChecks.define(() => started.then(syncAccount));
