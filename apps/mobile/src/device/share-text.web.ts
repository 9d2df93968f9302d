/** Opens the browser's share sheet. Closing the sheet is no failure; having none, as on many desks, is. */
export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  }
}
