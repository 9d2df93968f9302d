/** How a coordinate's name ends, with the spellings that drones use. */
const AXIS = "(?:latitude|longt?itude|coordinates|targetlat|targetlon)";
/** `exif:GPSLatitude` and its kin, under any prefix or none. */
const NAME = String.raw`(?:[\w.-]{1,40}:)?(?:gps\w{0,40}|\w{0,20}${AXIS})`;
/** No text holds these two bytes, so a match never runs on into the picture's own structure. */
const NOT_TEXT = String.raw`\0\xFF`;
const CONTENT = String.raw`(?:[^<${NOT_TEXT}]|</?rdf:(?:value|li|seq|bag|alt|description)\b){0,400}`;

const PROPERTY = new RegExp(
  [
    String.raw`\s${NAME}\s{0,9}=\s{0,9}(?:"[^"${NOT_TEXT}]{0,200}"|'[^'${NOT_TEXT}]{0,200}')`,
    String.raw`<(${NAME})(?:\s[^<>${NOT_TEXT}]{0,200})?>${CONTENT}</\1\s{0,9}>`,
    // ISO 6709, as in the video that follows a motion photo.
    String.raw`[+-]\d\d\.\d{2,12}[+-]\d{3}\.\d{2,12}(?:[+-][\d.]{1,12})?/`,
  ].join("|"),
  "gi",
);
const COORDINATE = new RegExp(String.raw`^[+-]|${AXIS}\b\D*\d`, "i");
/** Far above real metadata, so that no file can keep the search busy. */
const MAX_PROPERTIES = 1000;

/** Writes spaces over a position given as text, which leaves XMP well formed. */
export function eraseText(bytes: Buffer): void {
  const properties: RegExpExecArray[] = [];
  for (const property of bytes.toString("latin1").matchAll(PROPERTY)) {
    if (properties.push(property) === MAX_PROPERTIES) break;
  }
  if (!properties.some(([text]) => COORDINATE.test(text))) return;
  for (const { 0: text, index } of properties) bytes.fill(" ", index, index + text.length);
}
