import {
  deleteDocument,
  getDocumentFile,
  listDocuments,
  reviewDocument,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { sendFile } from "../../platform/files/send-file.ts";
import { route } from "../../platform/route.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { addDocument } from "./add-document.ts";
import { loadDocuments, requireDocument } from "./document-access.ts";
import { decideDocument, withdrawDocument } from "./settle-document.ts";
import { documents } from "./tables.ts";

export const documentsFeature: Feature = {
  routes: [
    route(listDocuments, async ({ db }, { actor, query }) => {
      const student = await requireStudent(db, actor, studentMeant(actor, query.student_id));
      return { items: await loadDocuments(db, student.id), next: null };
    }),
    route(uploadDocument, (platform, { actor, body, file }) =>
      addDocument(platform, actor, body, file),
    ),
    route(getDocumentFile, async (platform, { actor, params, query }) => {
      const { document } = await requireDocument(platform.db, actor, params.id);
      return sendFile(platform, { ...document, key: document.file_key }, query.variant);
    }),
    route(deleteDocument, (platform, { actor, params }) =>
      withdrawDocument(platform, actor, params.id),
    ),
    route(reviewDocument, (platform, { actor, params, body }) =>
      decideDocument(platform, actor, params.id, body),
    ),
  ],
  fileColumns: [documents.file_key],
  watches: [{ topics: ["documents", "caseload"], rows: documents.student_id }],
};
