import * as endpoints from "@overseas/domain/applications/endpoints";
import { standingMoves } from "@overseas/domain/applications/history";
import { isFinal, movesFrom } from "@overseas/domain/applications/status";
import { waitsOn } from "@overseas/domain/applications/step";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { sampleCase, unfinished } from "./testing/sample-case.ts";

const server = await testServer();
const GIVEN_DATE = "2031-05-05";
const OFFER = { reply_by: GIVEN_DATE, deposit: 500, conditions: [{ text: "IELTS 6.5" }] };

/** Everything that either side might try next, allowed or not: [who, endpoint, id, body]. */
function possibleActs({ id, status, events, steps }) {
  const [to_status = "submitted"] = movesFrom(status);
  const offer = to_status === "offer_received" ? OFFER : undefined;
  const move_id = standingMoves(events).at(-1)?.id ?? id;
  const onEachStep = (who, bodies) =>
    steps
      .slice(-5)
      .flatMap((step) => bodies.map((body) => [who, endpoints.editStep, step.id, body]));
  return [
    [["counsellor", endpoints.moveApplication, id, { from_status: status, to_status, offer }]],
    [["counsellor", endpoints.takeBackMove, id, { move_id, reason: "A slip" }]],
    ["accept", "decline", null].map((choice) => ["student", endpoints.chooseOffer, id, { choice }]),
    [{ deposit: null }, { deposit: 900 }, { deposit_by: GIVEN_DATE }, { reply_by: null }].map(
      (terms) => ["counsellor", endpoints.editOffer, id, terms],
    ),
    onEachStep("student", [{ state: "claimed" }, { state: "open" }]),
    onEachStep("counsellor", [{ state: "done" }, { state: "dropped" }, { owner: "counsellor" }]),
    onEachStep("counsellor", [{ state: "open", note: "Not yet" }, { owner: "student" }]),
  ];
}

test("whatever both sides do, in any order, an application stays true to its timeline", async () => {
  const picks = fc.array(fc.noBias(fc.tuple(fc.nat(), fc.nat())), { minLength: 30, maxLength: 30 });
  const starts = fc.constantFrom("offer_received", "offer_accepted", "visa_granted");
  const staysTrue = fc.asyncProperty(starts, picks, async (start, choices) => {
    const sample = await sampleCase(server, start, { offer: OFFER });
    let { application } = sample;
    for (const [kind, variant] of choices) {
      const kinds = possibleActs(application);
      const acts = kinds[kind % kinds.length];
      const [who, endpoint, id, body] = acts[variant % acts.length];
      const outcome = await sample[who].attempt(endpoint, { params: { id }, body });
      expect(outcome.status).toBeLessThan(500);
      if (outcome.status !== 200) continue;
      if (outcome.body.events.length === application.events.length)
        expect(outcome.body).toEqual(application);

      application = outcome.body;
      const { status, offer, events } = application;
      const reached = standingMoves(events).map(({ to_status }) => to_status);
      expect(offer !== null).toBe(reached.includes("offer_received"));
      for (const step of unfinished(application)) {
        expect(isFinal(status)).toBe(false);
        expect([null, status]).toContain(step.usual_for);
        expect([null, GIVEN_DATE]).toContain(step.due_on);
        if (step.kind !== "task") expect(offer).not.toBeNull();
        if (step.kind === "reply" && offer.choice) expect(waitsOn(step)).toBe("counsellor");
      }
    }
    expect(await sample.reload()).toEqual(application);
  });
  await fc.assert(staysTrue, { seed: 11, numRuns: 6, endOnFailure: true });
}, 60_000);
