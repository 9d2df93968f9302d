/** `exif:GPSLatitude` and its kin, under any prefix, and the plain names that drones use. */
const NAME = String.raw`[\w.-]{1,40}:(?:gps\w{0,40}|latitude|longitude)`;
/** No text holds these two bytes, so a match never runs on into the picture's own structure. */
const NOT_TEXT = String.raw`\0\xFF`;

const PROPERTY = new RegExp(
  [
    String.raw`\s${NAME}\s{0,9}=\s{0,9}(?:"[^"${NOT_TEXT}]{0,200}"|'[^'${NOT_TEXT}]{0,200}')`,
    String.raw`<(${NAME})(?:\s[^<>${NOT_TEXT}]{0,200})?>[^<${NOT_TEXT}]{0,400}</\1\s{0,9}>`,
    // ISO 6709, as in the video that follows a motion photo.
    String.raw`[+-]\d\d\.\d{2,12}[+-]\d{3}\.\d{2,12}(?:[+-][\d.]{1,12})?/`,
  ].join("|"),
  "gi",
);
const COORDINATE = /^[+-]|(?:latitude|longt?itude|coordinates)\b\D*\d/i;

/** Writes spaces over a position given as text, which leaves XMP well formed. */
export function eraseText(bytes: Buffer): void {
  const text = bytes.toString("latin1");
  let hasPosition = false;
  const blanked = text.replaceAll(PROPERTY, (property) => {
    hasPosition ||= COORDINATE.test(property);
    return " ".repeat(property.length);
  });
  if (hasPosition) bytes.write(blanked, "latin1");
}
