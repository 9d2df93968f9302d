import { documentOutbox } from "@/features/documents/document-outbox";
import { fileCopiesEngine } from "@/features/files/file-copies-engine";
import { messageEngine } from "@/features/messages/message-engine";
import { pushEngine } from "@/features/notices/push-engine";
import { unseenEngine } from "@/features/notices/unseen-engine";
import { reminderEngine } from "@/features/reminders/reminder-engine";
import type { AccountEngine } from "@/session/account-engine";

export const ENGINES: AccountEngine[] = [
  pushEngine,
  unseenEngine,
  reminderEngine,
  messageEngine,
  documentOutbox,
  fileCopiesEngine,
];
