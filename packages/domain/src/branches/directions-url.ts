import type { Branch } from "./branch.ts";

/** Opens the Google Maps app where it is installed, and its website elsewhere. */
export function directionsUrl({ lat, lng }: Pick<Branch, "lat" | "lng">): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}
