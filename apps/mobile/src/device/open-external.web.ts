/** Opens a link beside the app, where expo-linking would replace the page. */
export function openExternal(url: string): Promise<void> {
  window.open(url, url.startsWith("http") ? "_blank" : "_self", "noopener,noreferrer");
  return Promise.resolve();
}
