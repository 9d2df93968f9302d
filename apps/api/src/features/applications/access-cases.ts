import type { Application } from "@overseas/domain/applications/application";
import * as endpoints from "@overseas/domain/applications/endpoints";
import type { STATUS_PATH } from "@overseas/domain/applications/status";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import { COMING_INTAKE } from "../../testing/coming-intake.ts";
import type { AccessCase, Owners } from "../../testing/access-case.ts";

type OpenStatus = (typeof STATUS_PATH)[number];

const choice = { course: "MSc Data Science", intake: COMING_INTAKE };
const studentStep = { text: "Pay the deposit", owner: "student", due_on: null } as const;

async function enteredAt(
  status: OpenStatus,
  { cast, student, counsellor }: Owners,
): Promise<Application> {
  const { id: institute_id } = await cast.institute();
  const body = { ...choice, institute_id, student_id: student.id, status };
  return counsellor.call(endpoints.startApplication, { body });
}

/** Makes cases whose `:id` is taken from an application at this status. */
function casesAt(status: OpenStatus, idOf: (application: Application) => string | undefined) {
  return (endpoint: Endpoint, body?: object): AccessCase => ({
    endpoint,
    guards: "student",
    arrange: async (owners) => ({ params: { id: idOf(await enteredAt(status, owners)) }, body }),
  });
}

const onDraft = casesAt("draft", ({ id }) => id);
const onOffer = casesAt("offer_received", ({ id }) => id);
const onReply = casesAt("offer_received", ({ next_step }) => next_step?.id);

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
  onDraft(endpoints.addStep, studentStep),
  onOffer(endpoints.editOffer, { reference: "NF-20417" }),
  onOffer(endpoints.chooseOffer, { choice: "accept" }),
  onReply(endpoints.editStep, { state: "open" }),
  onReply(endpoints.chaseStep),
  onDraft(endpoints.markApplicationSeen, { seq: 1 }),
  {
    endpoint: endpoints.takeBackMove,
    guards: "student",
    async arrange(owners) {
      const params = { id: (await enteredAt("draft", owners)).id };
      const body = { from_status: "draft", to_status: "submitted" } as const;
      const { events } = await owners.counsellor.call(endpoints.moveApplication, { params, body });
      return { params, body: { move_id: events.at(-1)?.id, reason: "Wrong student" } };
    },
  },
  {
    endpoint: endpoints.refileApplication,
    guards: "student",
    async arrange(owners) {
      const params = { id: (await enteredAt("visa_filed", owners)).id };
      const body = { from_status: "visa_filed", to_status: "refused" } as const;
      await owners.counsellor.call(endpoints.moveApplication, { params, body });
      return { params, body: {} };
    },
  },
];
