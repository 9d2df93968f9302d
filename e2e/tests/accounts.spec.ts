import { randomInt, randomUUID } from "node:crypto";
import {
  changePassword,
  getProfile,
  updateProfile,
  requestPhoneCode,
  verifyPhone,
} from "@overseas/domain/accounts/endpoints";
import { expect, type Page } from "@playwright/test";
import { expectAccessible } from "../harness/expect-accessible.ts";
import type { Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";
import { field, press, signInByForm } from "./account-steps.ts";

const newNumber = () => `+9198${randomInt(10_000_000, 99_999_999)}`;

async function proveNumber(person: Person): Promise<string> {
  const phone = newNumber();
  await person.call(requestPhoneCode, { body: { phone } });
  await person.call(verifyPhone, { body: { phone, code: "000000" } });
  return phone;
}

async function enterPhoneCode(page: Page, phone?: string, code = "000000") {
  if (phone) await field(page, "Phone number").fill(phone);
  await press(page, "Text me a code");
  await field(page, "Code").fill(code);
}

test("Acceptance 1: new student creates a profile", async ({ open }) => {
  const page = await open(null);
  await expect(page.getByRole("heading", { name: "Try the demo as" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("link", { name: "Create account" }).click();
  await expect(page).toHaveURL("/sign-up");
  await field(page, "E-mail").fill(` New.${randomUUID()}@Example.com `);
  await field(page, "Password").fill("short");
  await press(page, "Continue");
  await expect(page.getByText("Use at least 8 characters")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Password").fill("correct horse");
  await field(page, "Password").press("Enter");

  // An interrupted sign-up resumes, wherever the app is next opened.
  await expect(page.getByRole("heading", { name: "About you" })).toBeVisible();
  await page.goto("/home");
  await field(page, "Full name").fill("Nisha Verma");
  await field(page, "Phone number").fill("12345");
  await field(page, "Home branch").selectOption({ index: 1 });
  await press(page, "Finish");
  await expect(page.getByText("Check the number")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Phone number").fill("098765 43210");
  await press(page, "Finish");

  await expect(page).toHaveURL("/home");
  await expect(page.getByRole("heading", { name: "Nisha" })).toBeVisible();
  await expect(page.getByText("Start with an eligibility check")).toBeVisible();
  await expect(page.getByText("You have no applications yet")).toBeVisible();
});

test("a demo account is one tap, and staff land on their dashboard", async ({ open }) => {
  const page = await open(null);
  await press(page, /Meera/);
  await expect(page).toHaveURL("/staff/students");
  await page.goto("/profile");
  await expect(page).toHaveURL("/staff/students");
  await page.goto("/staff/profile");
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Delete account" })).toHaveCount(0);
});

test("a link survives a wrong password and then sign-in", async ({ people, open }) => {
  const student = await people.student();
  const page = await open(null, "/profile");
  await signInByForm(page, { email: student.email, password: "not the one" });
  await expect(page.getByRole("alert")).toHaveText("That e-mail and password do not match");
  await expect(field(page, "E-mail")).toHaveValue(student.email);
  await signInByForm(page, student);
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
});

test("a link that leads nowhere offers the way back", async ({ people, open }) => {
  const page = await open(await people.student(), "/no/such/page");
  await press(page, "Go to the start");
  await expect(page).toHaveURL("/home");
});

test.describe("phone sign-in", () => {
  test("a new number is offered an account, and a real one can take the number back", async ({
    people,
    open,
  }) => {
    const phone = newNumber();
    const page = await open(null, "/phone-sign-in");
    await enterPhoneCode(page, phone, "123456");
    await press(page, "Sign in");
    await expect(page.getByText("That code is wrong")).toBeVisible();
    await expectAccessible(page);
    await field(page, "Code").fill("000 000");
    await press(page, "Sign in");
    await press(page, /I am new here/);
    await expect(page.getByRole("heading", { name: "About you" })).toBeVisible();
    await expect(page.getByText("Verified")).toBeVisible();

    const real = await open(await people.student(), "/profile");
    await press(real, /^Verify my number/);
    await enterPhoneCode(real, phone);
    await press(real, "Verify");
    const row = real.getByRole("button", { name: /^Phone/ });
    await expect(row).toContainText(`+91 ${phone.slice(3, 8)} ${phone.slice(8)}`);
    await expect(row).toContainText("Verified");
    await expect(page).toHaveURL("/sign-in");
  });

  test("a number that was only typed is linked by signing in by e-mail", async ({
    people,
    open,
  }) => {
    const student = await people.student();
    const page = await open(null, "/phone-sign-in");
    await enterPhoneCode(page, student.profile.phone!);
    await press(page, "Sign in");
    await press(page, /I already have an account/);
    await signInByForm(page, student, "Sign in and link");
    await expect(page).toHaveURL("/home");
    await expect.poll(async () => (await student.call(getProfile)).phone_verified).toBe(true);
  });

  test("a forgotten password is reset by a code to the proved number", async ({ people, open }) => {
    const student = await people.student();
    const page = await open(null, "/forgot-password");
    await press(page, "Code from my branch");
    await field(page, "E-mail").fill(student.email);
    await field(page, "One-time code").fill("AAAA-BBBB-CCCC");
    await field(page, "New password").fill("battery staple");
    await press(page, "Save and sign in");
    await expect(page.getByText("That code is wrong")).toBeVisible();
    await expectAccessible(page);

    await press(page, "By text");
    await enterPhoneCode(page, await proveNumber(student));
    await field(page, "New password").fill("battery staple");
    await press(page, "Save and sign in");
    await expect(page).toHaveURL("/home");
    await people.signIn(student.email, "battery staple");
  });
});

test.describe("Profile", () => {
  test("details, proof, branch and notifications are saved", async ({ people, open }) => {
    const { student, counsellor } = await people.pair();
    const page = await open(student, "/profile");
    await press(page, /^Name/);
    await field(page, "Full name").fill("तारा नायर");
    await expectAccessible(page);
    await press(page, "Save");
    await expect(page.getByRole("button", { name: /^Name/ })).toContainText("तारा नायर");

    await press(page, /^Verify my number/);
    await enterPhoneCode(page);
    await press(page, "Verify");
    await expect(page.getByRole("button", { name: /^Phone/ })).toContainText("Verified");

    await press(page, /^Home branch/);
    await expect(page.getByText("stays your counsellor")).toBeVisible();
    await field(page, "Home branch").selectOption({ label: "Visakhapatnam" });
    await press(page, "Save");
    await page.getByRole("switch", { name: "New messages" }).click();
    await page.getByRole("switch", { name: "Changes to visits" }).click();
    await expect
      .poll(() => student.call(getProfile))
      .toMatchObject({
        branch_name: "Visakhapatnam",
        counsellor_id: counsellor.id,
        muted_pushes: ["message", "visit"],
      });
    await expectAccessible(page);
  });

  test("a name changed on another device meanwhile is shown before it is replaced", async ({
    people,
    open,
  }) => {
    const student = await people.student();
    const page = await open(student, "/profile");
    await press(page, /^Name/);
    await field(page, "Full name").fill("Tara R Nair");
    await student.call(updateProfile, { body: { full_name: "Tara Menon" } });
    await press(page, "Save");
    await expect(page.getByText("changed to “Tara Menon”")).toBeVisible();
    await press(page, "Save");
    await expect(page.getByRole("button", { name: /^Name/ })).toContainText("Tara R Nair");
  });

  test("a password changed on one device signs the others out", async ({ people, open }) => {
    const student = await people.student();
    const page = await open(student, "/profile");
    await press(page, "Change password");
    await field(page, "Current password").fill(student.password);
    await field(page, "New password").fill("battery staple");
    await press(page, "Save");
    await expect(page.getByText("Password changed")).toBeVisible();

    const elsewhere = await people.signIn(student.email, "battery staple");
    await elsewhere.call(changePassword, {
      body: { current_password: "battery staple", new_password: "another one" },
    });
    await expect(page.getByText("You were signed out")).toBeVisible();
  });

  test("deleting the account asks first, and leaves nothing behind", async ({ people, open }) => {
    const student = await people.student();
    const page = await open(student, "/profile");
    await press(page, "Delete account");
    await press(page, "Keep my account");
    await student.call(getProfile);
    await press(page, "Delete account");
    await press(page, "Delete for good");
    await expect(page.getByText("Your account has been deleted")).toBeVisible();
    await expect(page).toHaveURL("/sign-in");
    await expect(page.getByText("You were signed out")).toHaveCount(0);
    expect((await student.attempt(getProfile)).status).toBe(401);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(student.id);
  });
});
