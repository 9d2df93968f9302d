import { expect, test, vi } from "vitest";
import { systemClock } from "../clock.ts";
import { Outbox } from "../outbox.ts";
import { fakeDevice } from "../testing/fake-device.ts";
import { EMPTY_DRAFT } from "./drafts.ts";
import { Inbox } from "./inbox.ts";

/** An app whose outbox is never started, so that what is queued stays there. */
async function launch(device) {
  const shared = { accountId: "meera", clock: systemClock, ...device.openWindow() };
  const outbox = new Outbox({ ...shared, name: "messages" });
  const inbox = new Inbox({ ...shared, outbox, newId: () => crypto.randomUUID() });
  inbox.drafts.followOtherWindows();
  await inbox.drafts.restore();
  const attach = (name) => inbox.drafts.attach("asha", device.pick(name, "application/pdf", name));
  return { inbox, outbox, drafts: inbox.drafts, attach };
}

test("files outlive a restart with their draft, and go as one message each, in order", async () => {
  const device = fakeDevice();
  const first = await launch(device);
  await Promise.all(["1.pdf", "2.pdf", "3.pdf"].map(first.attach));
  first.drafts.change("asha", { body: " Your forms " });
  first.drafts.detach("asha", first.drafts.of("asha").files[1].id);
  device.pickerCache.clear();

  const { inbox, outbox, drafts } = await launch(device);
  await inbox.queueDraft("asha");
  const contentOf = ({ id }) => device.keptFiles.get(`meera/${id}`);
  expect(outbox.items.map(({ payload, file }) => [payload.body, contentOf(file)])).toEqual([
    ["Your forms", "1.pdf"],
    ["", "3.pdf"],
  ]);
  expect([drafts.of("asha"), device.keptFiles.size]).toEqual([EMPTY_DRAFT, 2]);
  await vi.waitFor(() => expect(first.drafts.of("asha")).toEqual(EMPTY_DRAFT));
});

test("a draft that cannot be queued keeps its words and its files", async () => {
  const device = fakeDevice({ capacity: 600 });
  const { inbox, outbox, drafts, attach } = await launch(device);
  await Promise.all(["1.pdf", "2.pdf"].map(attach));
  drafts.change("asha", { body: "Your forms" });
  await expect(inbox.queueDraft("asha")).rejects.toThrow("Disk full");
  expect(drafts.of("asha")).toMatchObject({ body: "Your forms", files: { length: 2 } });
  expect([outbox.items, device.keptFiles.size]).toEqual([[], 2]);
});

test("what is typed while a draft is being queued stays", async () => {
  const { inbox, outbox, drafts } = await launch(fakeDevice());
  drafts.change("asha", { body: "Yes." });
  const queueing = inbox.queueDraft("asha");
  drafts.change("asha", { body: "Yes.An" });
  await queueing;
  expect([outbox.items[0].payload.body, drafts.of("asha").body]).toEqual(["Yes.", "An"]);
});

test("a draft of the first release opens", async () => {
  const device = fakeDevice();
  const about = { kind: "application", id: crypto.randomUUID(), name: "Northfield University" };
  device.values.set("draft.meera.asha", JSON.stringify({ body: "Half a thou", about }));
  const { drafts } = await launch(device);
  expect(drafts.of("asha")).toEqual({ ...EMPTY_DRAFT, body: "Half a thou", about });
});
