import { listBranches } from "@overseas/domain/branches/endpoints";
import { expect } from "@playwright/test";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

test("Acceptance 10: directions to a branch", async ({ people, open }) => {
  const { student } = await people.samples();
  const { items } = await student.call(listBranches);
  const { lat, lng } = items.find(({ name }) => name === "Kochi")!;
  const page = await open(student, "/branches");
  await expect(page.getByRole("button", { name: /^Call toll-free/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Directions/ })).toHaveCount(23);
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText("Pune");
  await expectAccessible(page);

  // The link is caught here, and never followed.
  const opened: string[] = [];
  await page.context().route("https://www.google.com/**", (route) => {
    opened.push(route.request().url());
    return route.fulfill({ body: "" });
  });
  await page.getByRole("searchbox").fill(" cochin branch ");
  await expect(page.getByRole("group", { name: "Kochi" })).toContainText("+91 00000 00015");
  await page.getByRole("button", { name: /^Directions/ }).click();
  await expect
    .poll(() => opened)
    .toEqual([`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`]);
});
