import type { Endpoint } from "@overseas/domain/contract/endpoint";
import * as endpoints from "@overseas/domain/documents/endpoints";
import { aboutTheStudent } from "../../testing/access-case.ts";
import type { AccessCase, Owners } from "../../testing/access-case.ts";
import { review, sendAsMessage, upload } from "../../testing/document-steps.ts";
import { pdfFile } from "../../testing/sample-files.ts";

const passport = { category: "identity", type: "passport" } as const;

async function pending({ student }: Owners): Promise<string> {
  return (await upload(student)).id;
}

function onPending(endpoint: Endpoint, body?: object): AccessCase {
  return {
    endpoint,
    guards: "student",
    arrange: async (owners) => ({ params: { id: await pending(owners) }, body }),
  };
}

export const accessCases: AccessCase[] = [
  {
    endpoint: endpoints.listDocuments,
    guards: "student",
    arrange: ({ student }) => ({ query: { student_id: student.id } }),
  },
  {
    endpoint: endpoints.uploadDocument,
    guards: "student",
    arrange: ({ student }) => ({ body: { ...passport, student_id: student.id }, file: pdfFile() }),
  },
  {
    endpoint: endpoints.fileFromMessage,
    guards: "student",
    async arrange({ student }) {
      return { body: { ...passport, message_id: await sendAsMessage(student, student) } };
    },
  },
  {
    endpoint: endpoints.settleRejection,
    guards: "student",
    async arrange({ student, counsellor }) {
      const { id } = await review(counsellor, await upload(student), "A page is missing");
      return { params: { id }, body: { settled_as: "completed" } };
    },
  },
  {
    endpoint: endpoints.retractDocument,
    guards: "student",
    async arrange({ student, counsellor }) {
      return { params: { id: (await upload(counsellor, { student_id: student.id })).id } };
    },
  },
  aboutTheStudent(endpoints.downloadDocuments),
  onPending(endpoints.getDocumentFile),
  onPending(endpoints.deleteDocument),
  onPending(endpoints.reviewDocument, { status: "verified" }),
];
