import type { Page } from "@playwright/test";

/** Answers the open sheet of file sources with `file`. */
export async function chooseFile(page: Page, file: File, source = "Files"): Promise<void> {
  const buffer = Buffer.from(await file.arrayBuffer());
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: source, exact: true }).click(),
  ]);
  await chooser.setFiles({ name: file.name, mimeType: file.type, buffer });
}
