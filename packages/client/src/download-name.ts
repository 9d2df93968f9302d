/** The name in our server's `Content-Disposition`. The library that writes it needs Node's own modules. */
export function downloadName(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^\s";]+)$/i.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  return /filename="?([^"]+)/.exec(disposition)?.[1] ?? "download";
}
