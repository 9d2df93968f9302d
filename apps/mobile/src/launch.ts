// The bundle's entry. The router loads a route file only to draw it, and an app that
// the system wakes draws nothing, so whatever has to run then is started from here.
import "expo-router/entry";
import "@/device/random-uuid";
import "@/ui/activate-english";
import { backgroundChecks } from "@/device/background-checks";
import { startCrashReports } from "@/device/crash-reports";
import { documentOutbox } from "@/features/documents/document-outbox";
import { fileCopiesEngine } from "@/features/files/file-copies-engine";
import { messageEngine } from "@/features/messages/message-engine";
import { pushEngine } from "@/features/notices/push-engine";
import { unseenEngine } from "@/features/notices/unseen-engine";
import { reminderEngine } from "@/features/reminders/reminder-engine";
import { startSession, syncAccount } from "@/session/session";

startCrashReports();
const started = startSession([
  pushEngine,
  unseenEngine,
  reminderEngine,
  messageEngine,
  documentOutbox,
  fileCopiesEngine,
]);
backgroundChecks.define(() => started.then(syncAccount));
