import { randomUUID } from "node:crypto";
import { DEMO_ACCESS, DEMO_COUNSELLOR, DEMO_STUDENT } from "@overseas/api/demo/demo-access";
import { Caller } from "@overseas/api/testing/caller";
import { logIn, signUp, updateProfile } from "@overseas/domain/accounts/endpoints";
import type { SignIn } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import { listBranches } from "@overseas/domain/branches/endpoints";
import type { Credentials } from "./devices.ts";

/** Someone who can call the API, and whom `open` can sign in. */
export type Person = Caller & Credentials & { profile: Profile };

/** The demo staffs 22 branches. Its samples are at the first two, so tests get the others. */
const SPARE_COUNSELLORS = Array.from(
  { length: 20 },
  (_, index) => `counsellor${index + 3}@example.com`,
);

/** Makes people on a demo server through its own API. */
export class People {
  readonly anonymous: Caller;
  #counsellorsTaken = 0;
  #studentsMade = 0;

  constructor(serverUrl: string) {
    this.anonymous = new Caller(serverUrl);
  }

  async signIn(email: string, password = DEMO_ACCESS.password): Promise<Person> {
    return this.#person(await this.anonymous.call(logIn, { body: { email, password } }), password);
  }

  /** Asha and Meera, with their sample history. Tests share them, so look and change nothing. */
  async samples(): Promise<{ student: Person; counsellor: Person }> {
    const [student, counsellor] = await Promise.all([
      this.signIn(DEMO_STUDENT),
      this.signIn(DEMO_COUNSELLOR),
    ]);
    return { student, counsellor };
  }

  /** The only counsellor at a branch. After 20 they come round again, with earlier tests' students. */
  counsellor(): Promise<Person> {
    return this.signIn(SPARE_COUNSELLORS[this.#counsellorsTaken++ % SPARE_COUNSELLORS.length]!);
  }

  /** A new student of `counsellor`, or one who waits at the branch that has none. */
  async student(counsellor?: Person, full_name?: string): Promise<Person> {
    const { password } = DEMO_ACCESS;
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const student = this.#person(
      await this.anonymous.call(signUp, { body: { email, password } }),
      password,
    );
    const serial = String(++this.#studentsMade).padStart(4, "0");
    student.profile = await student.call(updateProfile, {
      body: {
        full_name: full_name ?? `Tara Nair ${serial}`,
        phone: `+91987650${serial}`,
        branch_id: counsellor?.profile.branch_id ?? (await unstaffedBranchId(student)),
      },
    });
    return student;
  }

  async pair(): Promise<{ student: Person; counsellor: Person }> {
    const counsellor = await this.counsellor();
    return { counsellor, student: await this.student(counsellor) };
  }

  #person({ profile, access_token }: SignIn, password: string): Person {
    const caller = new Caller(this.anonymous.url, profile.id, access_token);
    return Object.assign(caller, { email: profile.email!, password, profile });
  }
}

async function unstaffedBranchId(caller: Caller): Promise<string> {
  const { items } = await caller.call(listBranches);
  return items.find(({ city }) => city === "Visakhapatnam")!.id;
}
