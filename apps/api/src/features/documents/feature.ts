import {
  deleteDocument,
  downloadDocuments,
  fileFromMessage,
  getDocumentFile,
  listDocuments,
  retractDocument,
  reviewDocument,
  settleRejection,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { sendFile } from "../../platform/files/send-file.ts";
import { notFound } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { addDocument } from "./add-document.ts";
import { fileOf, loadDocuments, requireDocument } from "./document-access.ts";
import { addFromMessage } from "./file-from-message.ts";
import { retractAdded, withdrawDocument } from "./remove-document.ts";
import { decideDocument, settleRejected } from "./review-document.ts";
import { deletedDocuments, documents } from "./tables.ts";
import { zipDocuments } from "./zip-documents.ts";

export const documentsFeature: Feature = {
  routes: [
    route(listDocuments, async ({ db }, { actor, query }) => {
      const student = await requireStudent(db, actor, studentMeant(actor, query.student_id));
      return { items: await loadDocuments(db, student.id), next: null };
    }),
    route(uploadDocument, (platform, { actor, body, file }) =>
      addDocument(platform, actor, body, file),
    ),
    route(fileFromMessage, (platform, { actor, body }) => addFromMessage(platform, actor, body)),
    route(getDocumentFile, async (platform, { actor, params, query }) => {
      const { document } = await requireDocument(platform.db, actor, params.id);
      const file = fileOf(document);
      if (!file) throw notFound("file");
      return sendFile(platform, file, query.variant);
    }),
    route(deleteDocument, (platform, { actor, params }) =>
      withdrawDocument(platform, actor, params.id),
    ),
    route(reviewDocument, (platform, { actor, params, body }) =>
      decideDocument(platform, actor, params.id, body),
    ),
    route(settleRejection, (platform, { actor, params, body }) =>
      settleRejected(platform, actor, params.id, body.settled_as),
    ),
    route(retractDocument, (platform, { actor, params }) =>
      retractAdded(platform, actor, params.id),
    ),
    route(downloadDocuments, (platform, { actor, params }) =>
      zipDocuments(platform, actor, params.id),
    ),
  ],
  fileColumns: [documents.file_key],
  incidentalTables: [deletedDocuments],
  watches: [{ topics: ["documents", "caseload"], rows: documents.student_id }],
};
