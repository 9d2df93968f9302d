import type { Page } from "@playwright/test";

/**
 * Imitates a phone set to 200% text, from the page's next load. A browser has no such
 * setting, so this doubles each text as it appears and makes the app's `fontScale` agree.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.route("**/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale:1\b/g, "fontScale:2");
    await route.fulfill({ response, body });
  });
  await page.addInitScript(() => {
    const enlarged = new WeakSet<Element>();
    // The limits that the app gives these on a phone.
    function scaleOf(text: Element): number {
      if (text.closest("[role=tablist]")) return 1;
      if (text.closest("[role=heading]")) return 1.6;
      return text.parentElement?.closest("[aria-hidden=true]") ? 1.4 : 2;
    }
    new MutationObserver(() => {
      const fresh = [
        ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] *, input, select"),
      ]
        .filter((text) => !enlarged.has(text))
        .map((text) => {
          const { fontSize, lineHeight } = getComputedStyle(text);
          return { text, fontSize, lineHeight };
        });
      for (const { text, fontSize, lineHeight } of fresh) {
        enlarged.add(text);
        text.style.fontSize = `calc(${fontSize} * ${scaleOf(text)})`;
        text.style.lineHeight = `calc(${lineHeight} * ${scaleOf(text)})`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
