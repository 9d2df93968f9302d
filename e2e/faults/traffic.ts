import { createHash, randomInt, randomUUID } from "node:crypto";
import { COMING_INTAKE } from "@overseas/api/testing/coming-intake";
import type { Cast } from "@overseas/api/testing/cast";
import { pdfFile } from "@overseas/api/testing/sample-files";
import type { Outbox } from "@overseas/client/outbox";
import { moveApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { STATUS_PATH } from "@overseas/domain/applications/status";
import { HeadlessApp, picked } from "../harness/headless-app.ts";

const TICK_MS = 60;
/** People stop adding to a queue that is not moving. */
const LONGEST_QUEUE = 8;
const MAX_DOCUMENTS = 30;
const MAX_APPLICATIONS = 200;

export function digestOf(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** A student and their counsellor, each on a device of their own, and a record of all that they did. */
export class BusyPair {
  readonly student: HeadlessApp;
  readonly counsellor: HeadlessApp;
  /** Ids, in the order that each side wrote them. */
  readonly written = { student: [] as string[], counsellor: [] as string[] };
  readonly moves: string[] = [];
  /** The digest of each file, by the id of its document or message. */
  readonly uploads = new Map<string, string>();
  /** The app leaves a failed move to its Retry button. This queue stands for the person who presses it. */
  readonly #casework: Outbox<null>;
  readonly #calls = new Map<string, () => Promise<unknown>>();
  readonly #instituteId: string;
  #documents = 0;
  #applications = 0;
  #timer: NodeJS.Timeout | undefined;
  #acting: Promise<void> = Promise.resolve();

  private constructor(student: HeadlessApp, counsellor: HeadlessApp, instituteId: string) {
    this.student = student;
    this.counsellor = counsellor;
    this.#instituteId = instituteId;
    this.#casework = counsellor.outbox("casework", async ({ id }) => {
      await this.#calls.get(id)!();
    });
  }

  static async start(cast: Cast): Promise<BusyPair> {
    const { student, counsellor } = await cast.pair();
    const pair = new BusyPair(
      new HeadlessApp(student, "student"),
      new HeadlessApp(counsellor, "counsellor"),
      (await cast.institute()).id,
    );
    for (const app of pair.apps) {
      await app.start();
      app.inbox.thread(student.id).open();
    }
    pair.#timer = setInterval(() => {
      pair.#acting = pair.#acting.then(() => pair.#act());
    }, TICK_MS);
    return pair;
  }

  get apps(): HeadlessApp[] {
    return [this.student, this.counsellor];
  }

  /** The people stop. Their devices go on sending what is queued. */
  async rest(): Promise<void> {
    clearInterval(this.#timer);
    await this.#acting;
  }

  async #act(): Promise<void> {
    const side = randomInt(2) === 0 ? "student" : "counsellor";
    if (this[side].unsent.length >= LONGEST_QUEUE) return;
    const roll = randomInt(10);
    if (roll > 1) return this.#write(side, false);
    if (side === "counsellor") return this.#takeApplicationThrough();
    return roll === 0 && this.#documents < MAX_DOCUMENTS ? this.#upload() : this.#write(side, true);
  }

  async #write(side: "student" | "counsellor", withFile: boolean): Promise<void> {
    const id = randomUUID();
    const file = withFile ? picked(await this.#newFile(id)) : undefined;
    this.written[side].push(id);
    await this[side].messages.add({
      id,
      lane: this.student.id,
      payload: { body: id, about: null },
      file,
    });
  }

  async #upload(): Promise<void> {
    const id = randomUUID();
    const payload = { category: "academic", type: `Mark sheet ${++this.#documents}` } as const;
    await this.student.documents.add({
      id,
      lane: "documents",
      payload,
      file: picked(await this.#newFile(id)),
    });
  }

  async #newFile(id: string): Promise<File> {
    const file = new File([pdfFile(randomInt(1000, 1_000_000)), id], "scan.pdf", {
      type: "application/pdf",
    });
    this.uploads.set(id, digestOf(await file.bytes()));
    return file;
  }

  async #takeApplicationThrough(): Promise<void> {
    if (this.#casework.items.length > 0 || this.#applications >= MAX_APPLICATIONS) return;
    const { api } = this.counsellor;
    const application = {
      id: randomUUID(),
      student_id: this.student.id,
      institute_id: this.#instituteId,
      course: `Course ${++this.#applications}`,
      intake: COMING_INTAKE,
    };
    await this.#queue(application.id, () => api.call(startApplication, { body: application }));
    for (const [step, to_status] of STATUS_PATH.slice(1).entries()) {
      const body = { id: randomUUID(), from_status: STATUS_PATH[step]!, to_status };
      this.moves.push(body.id);
      await this.#queue(body.id, () =>
        api.call(moveApplication, { params: { id: application.id }, body }),
      );
    }
  }

  #queue(id: string, call: () => Promise<unknown>): Promise<void> {
    this.#calls.set(id, call);
    return this.#casework.add({ id, lane: "casework", payload: null });
  }
}
