import type { Status } from "@overseas/domain/applications/status";
import type { Step } from "@overseas/domain/applications/step";

/** What a counsellor can do to an application through a sheet. */
export type SheetKind =
  | { kind: "move"; to?: Status }
  | { kind: "edit_step" | "not_done"; step: Step }
  | { kind: "add_step" | "note" | "terms" | "details" | "take_back" | "again" | "refile" };
