import type { Endpoint } from "@overseas/domain/contract/endpoint";
import * as endpoints from "@overseas/domain/documents/endpoints";
import type { AccessCase, Owners } from "../../testing/access-case.ts";
import { pdfFile } from "../../testing/sample-files.ts";

const passport = { category: "identity", type: "passport" } as const;

async function pending({ student }: Owners): Promise<string> {
  return (await student.call(endpoints.uploadDocument, { body: passport, file: pdfFile() })).id;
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
    async arrange(owners) {
      const params = { id: await pending(owners) };
      const body = { status: "verified" } as const;
      await owners.counsellor.call(endpoints.reviewDocument, { params, body });
      return { body: { ...passport, replaces_id: params.id }, file: pdfFile() };
    },
  },
  onPending(endpoints.getDocumentFile),
  onPending(endpoints.deleteDocument),
  onPending(endpoints.reviewDocument, { status: "verified" }),
];
