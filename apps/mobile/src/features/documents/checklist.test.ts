import { buildChecklist, needsFixing } from "./checklist";
import { checklistProgress } from "./document-words";
import { sampleDocument } from "./testing/sample-document";

const NOW = "2027-01-07T10:00:00.000Z";
const paper = (key, only_if) => ({ key, label: key, category: "visa", detail: "So.", only_if });
const guide = (destination, ...documents) => ({
  destination,
  name: destination,
  visa: { documents },
});
const application = (id, status = "offer_accepted") => ({
  id,
  status,
  institute: { destination: id },
});
const sources = {
  documents: [],
  queued: [],
  guides: [
    guide("uk", paper("cas"), paper("medical", "Asked"), paper("financial_evidence")),
    guide("uae", paper("medical")),
    guide("usa", paper("i20")),
  ],
  applications: [application("uk"), application("uae"), application("usa", "withdrawn")],
};
const visaLines = (changes) =>
  buildChecklist({ ...sources, ...changes })
    .filter(({ category }) => category === "visa")
    .map(({ label, state }) => `${label} ${state}`);

test("lists each visa paper of the open applications once, optional only if all say so", () => {
  expect(visaLines({})).toEqual(["Bank statement missing", "cas missing", "medical missing"]);
  expect(visaLines({ applicationId: "uk" })).toContain("medical optional");
});

test("matches a paper by its name, and keeps one that nothing asks for any more", () => {
  const documents = [
    sampleDocument({ id: "a", category: "academic", type: "bank STATEMENT" }),
    sampleDocument({ id: "b", category: "visa", type: "old_form", status: "verified" }),
  ];
  expect(visaLines({ documents, applications: [] })).toEqual([
    "Bank statement pending",
    "Old form verified",
  ]);
});

test("an application leaves out what was sent for another", () => {
  const documents = [sampleDocument({ type: "medical", application_id: "uk" })];
  expect(visaLines({ documents, applicationId: "uk" })).toContain("medical pending");
  expect(visaLines({ documents, applicationId: "uae" })).toContain("medical missing");
});

test("a queued version stands in for the old until it fails, and is not shown twice", () => {
  const old = sampleDocument({ type: "cas", status: "rejected" });
  const payload = { category: "visa", type: "cas", replaces_id: old.id };
  const cas = (documents, state) =>
    visaLines({ documents, queued: [{ id: "new", state, payload }] }).filter((line) =>
      line.startsWith("cas"),
    );
  expect(cas([old], "queued")).toEqual(["cas queued"]);
  expect(cas([old], "failed")).toEqual(["cas rejected", "cas failed"]);
  expect(cas([sampleDocument({ id: "new", ...payload }), old], "sending")).toEqual(["cas pending"]);
});

test("a destination's papers are needed later until an offer there is accepted", () => {
  for (const status of ["draft", "submitted", "offer_received"]) {
    expect(visaLines({ applications: [application("usa", status), application("uae")] })).toEqual([
      "Bank statement missing",
      "medical missing",
      "i20 later",
    ]);
  }
  const applications = [
    application("uk", "visa_filed"),
    application("uae", "draft"),
    application("usa", "visa_granted"),
  ];
  expect(visaLines({ applications })).toEqual([
    "Bank statement missing",
    "cas missing",
    "medical optional",
  ]);
});

test.each([
  [{ status: "pending" }, ["verified", "pending"]],
  [{ status: "rejected" }, ["verified", "rejected"]],
  [{ status: "rejected", settled_as: "not_needed", settled_at: NOW }, ["verified"]],
  [{ status: "verified", retracted_at: NOW }, ["verified"]],
])(
  "a verified paper still counts, and once, beside a new version that is %j",
  (renewal, states) => {
    const verified = sampleDocument({ status: "verified" });
    const documents = [sampleDocument({ ...renewal, replaces_id: verified.id }), verified];
    const entries = buildChecklist({ ...sources, applications: [], documents });
    const passports = entries.filter(({ type }) => type === "passport");
    expect(passports.map(({ state }) => state)).toEqual(states);
    expect(passports[0].document).toBe(verified);
    expect(checklistProgress(entries)).toBe("1 of 5 verified");
  },
);

test("a settled paper is asked for no more, and a retracted one is asked for again", () => {
  const documents = [
    sampleDocument({
      type: "medical",
      status: "rejected",
      settled_as: "not_needed",
      settled_at: NOW,
    }),
    sampleDocument({ type: "cas", status: "verified", retracted_at: NOW }),
  ];
  expect(visaLines({ documents }).slice(1)).toEqual([
    "cas missing",
    "cas retracted",
    "medical settled",
  ]);
  expect(buildChecklist({ ...sources, documents }).some(needsFixing)).toBe(false);
});

test("a paper that only one application wants is known to be for it", () => {
  const askers = Object.fromEntries(
    buildChecklist(sources).map(({ key, soleAsker }) => [key, soleAsker]),
  );
  expect([askers.cas, askers.medical]).toEqual(["uk", undefined]);
});
