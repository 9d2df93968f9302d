import { randomUUID } from "node:crypto";
import { openSession } from "../features/sign-in/sessions.ts";
import { profiles } from "../features/profiles/tables.ts";
import { branches } from "../features/branches/tables.ts";
import { institutes } from "../features/institutes/tables.ts";
import { onlyRow } from "../platform/database.ts";
import type { Platform } from "../platform/platform.ts";
import { Caller } from "./caller.ts";

export type Person = Caller & { branch_id: string; email: string; refresh_token: string };
type ProfileValues = Partial<typeof profiles.$inferInsert>;

/** Makes the people and places that a test needs, straight in the database and already signed in. */
export class Cast {
  readonly platform: Platform;
  readonly url: string;

  constructor(platform: Platform, url: string) {
    this.platform = platform;
    this.url = url;
  }

  get anonymous(): Caller {
    return new Caller(this.url);
  }

  async branch(
    values: Partial<typeof branches.$inferInsert> = {},
  ): Promise<typeof branches.$inferSelect> {
    const place = { name: "Pune", address: "1 Test Road", city: "Pune", lat: 18.52, lng: 73.85 };
    const contact = {
      phone: "+910000000000",
      hours: "Mon-Sat 10:00-18:00",
      time_zone: "Asia/Kolkata",
    };
    return onlyRow(
      await this.platform.db
        .insert(branches)
        .values({ ...place, ...contact, ...values })
        .returning(),
    );
  }

  async institute(
    values: Partial<typeof institutes.$inferInsert> = {},
  ): Promise<typeof institutes.$inferSelect> {
    const row = {
      code: randomUUID(),
      name: "Northfield University",
      city: "Leeds",
      currency: "GBP",
    };
    return onlyRow(
      await this.platform.db
        .insert(institutes)
        .values({ ...row, destination: "uk", ...values })
        .returning(),
    );
  }

  /** At a new branch, unless `branch_id` names one. */
  counsellor(values: ProfileValues = {}): Promise<Person> {
    return this.#person({ role: "counsellor", full_name: "Meera Kulkarni", ...values });
  }

  /** Assigned to `counsellor`, or waiting at a new branch without one. */
  student(counsellor?: Person, values: ProfileValues = {}): Promise<Person> {
    return this.#person({
      role: "student",
      full_name: "Asha Patil",
      phone: "+919876543210",
      branch_id: counsellor?.branch_id,
      counsellor_id: counsellor?.id,
      ...values,
    });
  }

  async pair(): Promise<{ student: Person; counsellor: Person }> {
    const counsellor = await this.counsellor();
    return { counsellor, student: await this.student(counsellor) };
  }

  async #person(values: typeof profiles.$inferInsert): Promise<Person> {
    const id = values.id ?? randomUUID();
    const email = values.email ?? `${id}@example.com`;
    const branch_id = values.branch_id ?? (await this.branch()).id;
    await this.platform.db.insert(profiles).values({ ...values, id, email, branch_id });
    const { access_token, refresh_token } = await openSession(this.platform, id);
    return Object.assign(new Caller(this.url, id, access_token), {
      branch_id,
      email,
      refresh_token,
    });
  }
}
