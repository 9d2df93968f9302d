import * as endpoints from "@overseas/domain/notes/endpoints";
import { aboutTheStudent } from "../../testing/access-case.ts";
import type { AccessCase, Owners } from "../../testing/access-case.ts";
import type { LooseRequest } from "../../testing/caller.ts";

const body = { text: "Her father decides" };

async function aboutANote({ student, counsellor }: Owners): Promise<LooseRequest> {
  const params = { id: student.id };
  const { id } = await counsellor.call(endpoints.addPrivateNote, { params, body });
  return { params: { id } };
}

export const accessCases: AccessCase[] = [
  aboutTheStudent(endpoints.listPrivateNotes),
  aboutTheStudent(endpoints.addPrivateNote, { body }),
  {
    endpoint: endpoints.editPrivateNote,
    guards: "student",
    arrange: async (owners) => ({ ...(await aboutANote(owners)), body: { text: "Her mother" } }),
  },
  { endpoint: endpoints.deletePrivateNote, guards: "student", arrange: aboutANote },
];
