import type { Document } from "@overseas/domain/documents/document";
import { STUDENT } from "@/session/testing/samples";

let made = 0;

/** The student's pending passport, under a new id. */
export function sampleDocument(changes: Partial<Document> = {}): Document {
  return {
    id: `00000000-0000-4000-8000-d${String(++made).padStart(11, "0")}`,
    student_id: STUDENT.id,
    application_id: null,
    category: "identity",
    type: "passport",
    file_key: "key",
    name: "passport.pdf",
    mime: "application/pdf",
    size_bytes: 2048,
    preview: null,
    added_by_staff: false,
    status: "pending",
    reject_reason: null,
    reviewed_by: null,
    reviewed_at: null,
    settled_as: null,
    settled_by: null,
    settled_at: null,
    retracted_by: null,
    retracted_at: null,
    replaces_id: null,
    uploaded_at: "2027-01-05T10:00:00.000Z",
    ...changes,
  };
}
