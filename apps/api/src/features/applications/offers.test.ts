import { randomUUID } from "node:crypto";
import {
  chooseOffer,
  editOffer,
  editStep,
  listApplications,
  moveApplication,
  refileApplication,
} from "@overseas/domain/applications/endpoints";
import { holdersOfOffer } from "@overseas/domain/applications/history";
import { conditionsOf, offerTerms, unmetBeforeVisa } from "@overseas/domain/applications/offer";
import { STATUS_PATH } from "@overseas/domain/applications/status";
import { describe, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { sampleCase, unfinished } from "./testing/sample-case.ts";

const server = await testServer();
const TERMS = {
  reply_by: "2027-01-11",
  reference: "NF-20417",
  tuition: 24_500.55,
  scholarship: 4000,
  deposit: 3000,
  deposit_by: "2027-02-01",
  course_months: 12,
};
const OFFER = {
  ...TERMS,
  conditions: [{ text: "60% in the final year", due_on: "2027-06-30" }, { text: "IELTS 6.5" }],
};
const offerCase = (status = "offer_received") => sampleCase(server, status, { offer: OFFER });

describe("terms", () => {
  test("become the offer and its steps, in the institute's currency", async () => {
    const { application } = await offerCase();
    expect(offerTerms(application)).toEqual({ ...TERMS, currency: "GBP" });
    expect(unfinished(application)).toMatchObject([
      { kind: "reply", due_on: "2027-01-11", owner: "student" },
      { kind: "deposit", due_on: "2027-02-01", text: "Pay the GBP 3,000 deposit" },
      { kind: "condition", due_on: "2027-06-30" },
      { kind: "condition", due_on: null },
    ]);
  });

  test.each([
    [{ reply_by: "2027-02-31" }, "reply_by"],
    [{ tuition: -1 }, "tuition"],
    [{ tuition: 100, scholarship: 200 }, "scholarship"],
    [{ currency: "XYZ" }, "currency"],
    [{ course_months: 1.5 }, "course_months"],
  ])("%j gets a message beside its field, and moves nothing", async (offer, name) => {
    const { counsellor, params, move } = await sampleCase(server, "submitted");
    const body = { from_status: "submitted", to_status: "offer_received", offer };
    const moved = await counsellor.attempt(moveApplication, { params, body });
    expect(Object.keys(moved.error.fields)).toEqual([`offer.${name}`]);
    await move("offer_received");
    const edited = await counsellor.attempt(editOffer, { params, body: offer });
    expect(Object.keys(edited.error.fields)).toEqual([name]);
  });

  test("are corrected on the timeline, and their steps follow", async () => {
    const { counsellor, params } = await offerCase();
    const terms = { reply_by: "2027-01-18", deposit: 2000 };
    const was = { reply_by: TERMS.reply_by, deposit: 3000 };
    const corrected = await counsellor.call(editOffer, { params, body: { ...terms, was } });
    expect(corrected.events.at(-1).detail).toEqual({ terms, terms_before: was });
    expect(unfinished(corrected).slice(0, 2)).toMatchObject([
      { due_on: "2027-01-18" },
      { due_on: "2027-02-01", text: "Pay the GBP 2,000 deposit" },
    ]);
    expect(
      (await counsellor.attempt(editOffer, { params, body: { deposit: 1, was } })).status,
    ).toBe(409);
    expect(await counsellor.call(editOffer, { params, body: terms })).toEqual(corrected);

    const waived = await counsellor.call(editOffer, { params, body: { deposit: 0 } });
    expect(unfinished(waived).map(({ kind }) => kind)).not.toContain("deposit");
  });

  test("leave a deposit with neither sum nor date alone when another term is corrected", async () => {
    const { counsellor, params, application } = await sampleCase(server, "offer_received", {
      offer: { deposit_by: TERMS.deposit_by },
    });
    const deposit = application.steps.at(-1);
    await counsellor.call(editStep, { params: { id: deposit.id }, body: { due_on: null } });
    const corrected = await counsellor.call(editOffer, { params, body: { reference: "NF-1" } });
    expect(unfinished(corrected).at(-1).id).toBe(deposit.id);
  });

  test("go when the move is taken back, met conditions too, and do not haunt the next offer", async () => {
    const { student, counsellor, application, params, move, takeBack } = await offerCase();
    await counsellor.call(editStep, {
      params: { id: application.steps.at(-1).id },
      body: { state: "done" },
    });
    await student.call(chooseOffer, { params, body: { choice: "accept" } });
    const undone = await takeBack();
    expect(undone.offer).toBeNull();
    expect(unfinished(undone)).toMatchObject([{ owner: "institute" }]);

    const again = await move("offer_received");
    expect(new Set(Object.values({ ...again.offer, ...offerTerms(again) }))).toEqual(
      new Set([null]),
    );
    expect(conditionsOf(again)).toEqual([]);
  });

  test("keep their conditions and deposit past acceptance", async () => {
    const { application } = await offerCase("offer_accepted");
    expect(unmetBeforeVisa(application).map(({ kind }) => kind)).toEqual([
      "deposit",
      "condition",
      "condition",
    ]);
  });
});

describe("a choice", () => {
  test("claims the reply, moves no status, and can be undone until the offer is accepted", async () => {
    const { student, params, move } = await offerCase();
    const choose = (choice) => student.call(chooseOffer, { params, body: { choice } });
    const declined = await choose("decline");
    expect(declined).toMatchObject({
      status: "offer_received",
      offer: { choice: "decline" },
      next_step: { kind: "reply", state: "claimed", due_on: TERMS.reply_by },
    });
    expect(await choose("decline")).toEqual(declined);
    expect(unfinished(await choose(null)).map(({ state }) => state)).toEqual(Array(4).fill("open"));
    await move("offer_accepted");
    await expect(choose("decline")).rejects.toThrow("409");
  });

  test.each(["done", "dropped"])(
    "that changes comes back to a counsellor who had marked the reply %s",
    async (state) => {
      const { student, counsellor, params } = await sampleCase(server, "offer_received");
      const { next_step } = await student.call(chooseOffer, {
        params,
        body: { choice: "decline" },
      });
      await counsellor.call(editStep, { params: { id: next_step.id }, body: { state } });
      const chosen = await student.call(chooseOffer, { params, body: { choice: "accept" } });
      expect(unfinished(chosen)).toMatchObject([{ kind: "reply", state: "claimed" }]);
    },
  );

  test("to decline keeps its reply date before a counsellor who holds the offer as a spare", async () => {
    const { student, counsellor, params } = await offerCase();
    const { next_step } = await student.call(chooseOffer, { params, body: { choice: "decline" } });
    const reply = { id: next_step.id, due_on: TERMS.reply_by };
    const body = { owner: "counsellor" };
    expect(await counsellor.call(editStep, { params: { id: reply.id }, body })).toMatchObject({
      offer: { choice: "decline" },
      next_step: { ...reply, owner: "counsellor", state: "open" },
    });
    expect(await student.call(chooseOffer, { params, body: { choice: null } })).toMatchObject({
      next_step: { ...reply, owner: "student", state: "open" },
    });
  });

  test("is cleared when the counsellor sends the reply back", async () => {
    const { student, counsellor, params } = await sampleCase(server, "offer_received");
    const { next_step } = await student.call(chooseOffer, { params, body: { choice: "accept" } });
    const body = { state: "open", note: "Wait for Harbour first" };
    const { offer } = await counsellor.call(editStep, { params: { id: next_step.id }, body });
    expect(offer.choice).toBeNull();
  });
});

describe("accepting one offer", () => {
  test("withdraws the ticked others with one push, and keeps the spare", async () => {
    const pair = await offerCase();
    const ticked = await sampleCase(server, "submitted", { pair });
    const spare = await sampleCase(server, "offer_received", { pair });
    const socket = await pair.student.listen();
    await pair.move("offer_accepted", { withdraw_ids: [ticked.params.id, ticked.params.id] });
    expect(await ticked.reload()).toMatchObject({ status: "withdrawn", next_step: null });
    expect(await spare.reload()).toEqual(spare.application);
    await expect
      .poll(() => socket.events.filter(({ type }) => type === "push"))
      .toMatchObject([{ payload: pair.params }]);
  });

  test("can be taken back with its withdrawals, whose dates return, but with no other", async () => {
    const pair = await offerCase();
    const earlier = await sampleCase(server, "withdrawn", { pair });
    const ticked = await sampleCase(server, "offer_received", { pair, offer: OFFER });
    await pair.move("offer_accepted", { withdraw_ids: [ticked.params.id] });
    await expect(pair.takeBack([ticked.params.id, earlier.params.id])).rejects.toThrow("gave 409");
    expect((await ticked.reload()).status).toBe("withdrawn");

    await pair.takeBack([ticked.params.id]);
    for (const { application, reload } of [pair, ticked]) {
      expect(unfinished(await reload())).toEqual(unfinished(application));
    }
  });

  test("changes nothing if one of the others cannot be withdrawn", async () => {
    const pair = await offerCase();
    const { counsellor } = pair;
    const ticked = await sampleCase(server, "submitted", { pair });
    const closed = await sampleCase(server, "refused", { pair });
    const classmates = await sampleCase(server, "draft", {
      pair: { counsellor, student: await server.student(counsellor) },
    });
    for (const [{ params }, status] of [
      [closed, "409"],
      [classmates, "404"],
      [pair, "400"],
    ] as const) {
      const withdraw_ids = [ticked.params.id, params.id];
      await expect(pair.move("offer_accepted", { withdraw_ids })).rejects.toThrow(`gave ${status}`);
    }
    for (const { application, reload } of [pair, ticked, classmates])
      expect(await reload()).toEqual(application);
  });
});

test("a refused visa is refiled once, linked, with its offer and what was paid and met", async () => {
  const { student, counsellor, application, params, move } = await offerCase("visa_filed");
  expect((await counsellor.attempt(refileApplication, { params, body: {} })).status).toBe(409);
  const [deposit] = unmetBeforeVisa(application);
  await counsellor.call(editStep, { params: { id: deposit.id }, body: { state: "done" } });
  await move("refused");

  const socket = await student.listen();
  const body = { id: randomUUID() };
  const refiled = await counsellor.call(refileApplication, { params, body });
  expect(refiled).toMatchObject({
    ...body,
    previous_application_id: params.id,
    offer: application.offer,
  });
  const all = (await student.call(listApplications)).items;
  expect(holdersOfOffer(refiled, all)).toEqual([refiled.id, params.id]);
  expect(refiled.events.map(({ to_status }) => to_status)).toEqual(STATUS_PATH.slice(0, 5));
  expect(unfinished(refiled)).toMatchObject([...OFFER.conditions, { owner: "visa_office" }]);
  expect(await counsellor.call(refileApplication, { params, body })).toEqual(refiled);
  const second = await counsellor.attempt(refileApplication, { params, body: {} });
  expect(second.error.detail).toEqual({ application_id: body.id });
  await expect.poll(() => socket.events.filter(({ type }) => type === "push")).toHaveLength(1);
});
