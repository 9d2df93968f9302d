import { Caller } from "@overseas/api/testing/caller";
import { getProfile, updateProfile } from "@overseas/domain/accounts/endpoints";
import { listBranches } from "@overseas/domain/branches/endpoints";
import { expect } from "@playwright/test";
import { People } from "../harness/people.ts";
import { test } from "./installation-test.ts";

const EMBEDDED = { DATABASE_URL: undefined };

test("the embedded demo admits one process, and keeps data and sign-ins when it is killed", async ({
  installation,
}) => {
  // HOST is a real server's setting: the demo leaves loopback only for --host.
  const first = await installation.start("demo", { ...EMBEDDED, HOST: "127.0.0.2" });
  const { student } = await new People(first.url).samples();
  await student.call(updateProfile, { body: { full_name: "Asha R Patil" } });
  await expect(installation.start("demo", EMBEDDED)).rejects.toThrow("Another process is using");

  await first.stop("SIGKILL");
  const second = await installation.start("demo", EMBEDDED);
  const profile = await new Caller(second.url, student.id, student.token).call(getProfile);
  expect(profile.full_name).toBe("Asha R Patil");
  expect(await second.stop()).toBe(0);
});

test("two demos that start together on one PostgreSQL seed it once, and serve refuses it", async ({
  installation,
}) => {
  const [one, other] = await Promise.all([installation.start("demo"), installation.start("demo")]);
  const { student } = await new People(one.url).samples();
  const { items } = await new Caller(other.url, student.id, student.token).call(listBranches);
  expect(items).toHaveLength(23);
  await expect(installation.start("serve")).rejects.toThrow("The demo filled this database");
});

test("a first start that was cut short seeds again from nothing", async ({ installation }) => {
  await (await installation.start("demo")).stop();
  await installation.rows("update overseas_demo set seeded = false");
  const { student } = await new People((await installation.start("demo")).url).samples();
  expect((await student.call(listBranches)).items).toHaveLength(23);
});

test("the demo refuses a real server's database, even an empty one", async ({ installation }) => {
  await (await installation.start("serve")).stop();
  await expect(installation.start("demo")).rejects.toThrow("something other than a demo");
  expect(await installation.rows("select from profiles")).toEqual([]);
  await installation.start("serve");
});
