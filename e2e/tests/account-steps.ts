import type { Locator, Page } from "@playwright/test";
import type { Credentials } from "../harness/devices.ts";

/** The screens under the one in front stay mounted, with fields of the same names. */
export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function signInByForm(
  page: Page,
  { email, password }: Credentials,
  button = "Sign in",
): Promise<void> {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await press(page, button);
}
