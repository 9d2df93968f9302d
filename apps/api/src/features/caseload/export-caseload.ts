import { offerTerms, unmetConditions } from "@overseas/domain/applications/offer";
import type { OfferTerms } from "@overseas/domain/applications/offer";
import { waitsOn } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import { agendaOf } from "@overseas/domain/applications/urgency";
import { matchingApplications } from "@overseas/domain/caseload/filters";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import { stringify } from "csv-stringify/sync";
import { and, eq, inArray, ne } from "drizzle-orm";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { asDownload } from "../../platform/files/send-file.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { applications, offers, steps } from "../applications/tables.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { loadCaseload } from "./load-caseload.ts";
import type { TrackedStudent } from "./load-caseload.ts";
import type { TrackedApplication } from "./load-seasons.ts";
import { byName } from "./student-names.ts";

interface Line {
  student: TrackedStudent;
  application: TrackedApplication;
  step: Step | undefined;
  terms: OfferTerms;
  conditions: Step[];
}

function inWords(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replaceAll("_", " ");
}

/** Excel would read "+919822140417" as a sum, and show 9.2E+11. */
function phoneAsText(phone: string | null): string | null {
  const number = parsePhoneNumberFromString(phone ?? "");
  return number ? `(+${number.countryCallingCode}) ${number.nationalNumber}` : phone;
}

/** Excel would drop the zeros of "00417", round a long number, and make a date of "11/27". */
function referenceAsText(reference: string | null): string | null {
  return reference && /^\d[\d\s.,:/e-]*$/i.test(reference) ? `No. ${reference}` : reference;
}

const COLUMNS: Record<string, (line: Line) => string | number | null | undefined> = {
  Student: ({ student }) => student.full_name,
  Phone: ({ student }) => phoneAsText(student.phone),
  "E-mail": ({ student }) => student.email,
  Institute: ({ application }) => application.institute.name,
  Destination: ({ application }) => DESTINATION_NAMES[application.institute.destination],
  Course: ({ application }) => application.course,
  Intake: ({ application }) => application.intake,
  Status: ({ application }) => inWords(application.status),
  "Next step": ({ step }) => step?.text,
  With: ({ step }) => step && inWords(waitsOn(step)),
  "Due on": ({ step }) => step?.due_on,
  "Due at": ({ step }) => step?.due_time,
  "Offer reference": ({ terms }) => referenceAsText(terms.reference),
  "Reply by": ({ terms }) => terms.reply_by,
  "Student's choice": ({ application: { offer } }) => offer?.choice && inWords(offer.choice),
  Currency: ({ terms }) => terms.currency,
  "Tuition a year": ({ terms }) => terms.tuition,
  "Scholarship a year": ({ terms }) => terms.scholarship,
  Deposit: ({ terms }) => terms.deposit,
  "Deposit by": ({ terms }) => terms.deposit_by,
  "Course months": ({ terms }) => terms.course_months,
  "Conditions left": ({ conditions }) => conditions.map(({ text }) => text).join("; "),
};

export async function caseloadAsCsv(
  platform: Platform,
  actor: Actor,
  filter: StudentFilter,
): Promise<Response> {
  const { db } = platform;
  const moment = currentMoment(platform);
  const theirs = db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(profiles, eq(profiles.id, applications.student_id))
    .where(reachableBy(actor.id));
  const [caseload, offerRows, offerSteps] = await Promise.all([
    loadCaseload(platform, reachableBy(actor.id)),
    db.select().from(offers).where(inArray(offers.application_id, theirs)),
    db
      .select()
      .from(steps)
      .where(and(inArray(steps.application_id, theirs), ne(steps.kind, "task")))
      .orderBy(steps.seq),
  ]);
  const offerOf = new Map(offerRows.map((offer) => [offer.application_id, offer]));
  const stepsOf = Map.groupBy(offerSteps, (step) => step.application_id);

  const lines = caseload.sort(byName).flatMap((student) =>
    matchingApplications(student, filter).map((application): Line => {
      const offered = {
        offer: offerOf.get(application.id) ?? null,
        steps: stepsOf.get(application.id) ?? [],
      };
      return {
        student,
        application,
        step: agendaOf([application], moment, "counsellor")[0]?.step,
        terms: offerTerms(offered),
        conditions: unmetConditions(offered),
      };
    }),
  );
  const cells = lines.map((line) => Object.values(COLUMNS).map((read) => read(line)));
  // Without the byte order mark, Excel does not read the file as UTF-8.
  const csv = stringify([Object.keys(COLUMNS), ...cells], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
  });
  return asDownload(csv, { name: `caseload-${moment.today}.csv`, mime: "text/csv; charset=utf-8" });
}
