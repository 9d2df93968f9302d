import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { Document, Settlement } from "@overseas/domain/documents/document";
import type { reviewDocument } from "@overseas/domain/documents/endpoints";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import { changeDocument } from "./change-document.ts";
import type { Author } from "./document-access.ts";

export function decideDocument(
  platform: Platform,
  counsellor: Author,
  id: string,
  { status, reject_reason }: BodyOf<typeof reviewDocument>,
): Promise<Document> {
  return changeDocument(platform, counsellor, id, (document) => {
    if (document.status !== "pending") {
      throw conflict("already_reviewed", `This document is already ${document.status}`);
    }
    return {
      status,
      reject_reason: status === "rejected" ? (reject_reason ?? null) : null,
      reviewed_by: counsellor.id,
      reviewed_at: platform.now().toISOString(),
    };
  });
}

export function settleRejected(
  platform: Platform,
  counsellor: Author,
  id: string,
  settled_as: Settlement,
): Promise<Document> {
  return changeDocument(platform, counsellor, id, (document) => {
    if (document.settled_as === settled_as) return undefined;
    if (document.settled_as) throw conflict("already_settled", "This rejection is already settled");
    if (document.status !== "rejected") {
      throw conflict(
        "not_rejected",
        `This document is ${document.status}, so there is nothing to settle`,
      );
    }
    return { settled_as, settled_by: counsellor.id, settled_at: platform.now().toISOString() };
  });
}
