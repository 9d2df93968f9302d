import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { momentAt } from "@overseas/domain/applications/moment";
import type { Offer } from "@overseas/domain/applications/offer";
import type { Status } from "@overseas/domain/applications/status";
import { STUDENT } from "@/session/testing/samples";

export const COUNSELLOR = { id: STUDENT.counsellor_id!, role: "counsellor" } as const;
/** Noon on Thursday 7 January 2027. */
export const MOMENT = momentAt(new Date("2027-01-07T06:30:00Z"), "Asia/Kolkata");

let made = 0;
const newId = (): string => `00000000-0000-4000-9000-${String(++made).padStart(12, "0")}`;

/** The same application with one more entry, by the counsellor unless it says otherwise. */
export function withEvent(application: Application, fields: Partial<StatusEvent>): Application {
  const { id, status, events } = application;
  const event: StatusEvent = {
    id: newId(),
    application_id: id,
    seq: events.length + 1,
    kind: "moved",
    from_status: status,
    to_status: status,
    note: null,
    detail: {},
    by_id: COUNSELLOR.id,
    by_name: "Meera Kulkarni",
    at: new Date(2027, 0, 7, 9, 42).toISOString(),
    ...fields,
  };
  return { ...application, status: event.to_status, events: [...events, event] };
}

/** A draft that the student started and has not looked at since, after `moves`. */
export function sampleApplication(moves: Status[], fields: Partial<Application> = {}): Application {
  const institute_id = newId();
  const blank: Application = {
    id: newId(),
    student_id: STUDENT.id,
    institute_id,
    institute: {
      id: institute_id,
      name: "Northfield University",
      destination: "uk",
      city: "Leeds",
    },
    course: "MSc Data Science",
    intake: "Sep 2027",
    status: "draft",
    steps: [],
    next_step: null,
    offer: null,
    previous_application_id: null,
    seen_seq: 1,
    created_at: MOMENT.at,
    updated_at: MOMENT.at,
    events: [],
    ...fields,
  };
  const draft = withEvent(blank, { kind: "created", from_status: null, by_id: STUDENT.id });
  return moves.reduce((application, to_status) => withEvent(application, { to_status }), draft);
}

/** An application at Offer received. */
export function sampleOffer(terms: Partial<Offer>, fields?: Partial<Application>): Application {
  const offer: Offer = {
    reference: null,
    currency: "GBP",
    tuition: null,
    scholarship: null,
    deposit: null,
    course_months: null,
    choice: null,
    ...terms,
  };
  return sampleApplication(["submitted", "offer_received"], { offer, ...fields });
}
