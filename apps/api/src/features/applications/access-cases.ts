import type { Application } from "@overseas/domain/applications/application";
import * as endpoints from "@overseas/domain/applications/endpoints";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { AccessCase, Owners } from "../../testing/access-case.ts";

const choice = { course: "MSc Data Science", intake: "Sep 2027" };
const studentStep = { text: "Pay the deposit", owner: "student", due_on: null } as const;

async function draft({ cast, student }: Owners): Promise<Application> {
  const { id: institute_id } = await cast.institute();
  return student.call(endpoints.startApplication, { body: { institute_id, ...choice } });
}

function onDraft(endpoint: Endpoint, body?: object): AccessCase {
  return {
    endpoint,
    guards: "student",
    arrange: async (owners) => ({ params: { id: (await draft(owners)).id }, body }),
  };
}

export const accessCases: AccessCase[] = [
  {
    endpoint: endpoints.listApplications,
    guards: "student",
    arrange: ({ student }) => ({ query: { student_id: student.id } }),
  },
  {
    endpoint: endpoints.startApplication,
    guards: "student",
    arrange: async ({ cast, student }) => ({
      body: { student_id: student.id, institute_id: (await cast.institute()).id, ...choice },
    }),
  },
  onDraft(endpoints.getApplication),
  onDraft(endpoints.editApplication, { intake: "Jan 2028" }),
  onDraft(endpoints.discardApplication),
  onDraft(endpoints.moveApplication, { from_status: "draft", to_status: "submitted" }),
  onDraft(endpoints.addApplicationNote, { note: "Transcripts received" }),
  onDraft(endpoints.setNextStep, studentStep),
  onDraft(endpoints.markApplicationSeen, { seq: 1 }),
  {
    endpoint: endpoints.takeBackMove,
    guards: "student",
    async arrange(owners) {
      const params = { id: (await draft(owners)).id };
      const body = { from_status: "draft", to_status: "submitted" } as const;
      const { events } = await owners.counsellor.call(endpoints.moveApplication, { params, body });
      return { params, body: { move_id: events.at(-1)?.id, reason: "Wrong student" } };
    },
  },
  {
    endpoint: endpoints.finishNextStep,
    guards: "student",
    async arrange(owners) {
      const params = { id: (await draft(owners)).id };
      await owners.counsellor.call(endpoints.setNextStep, { params, body: studentStep });
      return { params, body: {} };
    },
  },
];
