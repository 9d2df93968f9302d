import { z } from "zod";

/** A UUID of any version, in lower case as the database returns it, so that ids compare as text. */
export function requiredId(whenBad: string): z.ZodGUID {
  return z.guid(whenBad).toLowerCase();
}

export const idField = requiredId("That is not a valid id");
export const instantField = z.iso.datetime({ offset: true, error: "Enter a date and time" });
export const calendarDateField = z.iso
  .date("Enter a date, such as 2027-09-30")
  .refine((date) => date >= "2000" && date < "2100", "Enter a date between 2000 and 2099");

export const idParams = z.object({ id: idField });
/** Room for an id and a name of 200 four-byte characters, in base64. */
export const cursorField = z.string().max(1200).optional();

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
function isStorable(text: string): boolean {
  return !text.includes("\0") && !/\p{Surrogate}/u.test(text);
}

/** True of text that would draw nothing. */
export function isBlank(text: string): boolean {
  return /^[\s\p{Default_Ignorable_Code_Point}]*$/u.test(text);
}

/** Trimmed text of any script, which may be empty. */
export function optionalText(max: number): z.ZodString {
  return z
    .string("Enter some text")
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine(isStorable, "Remove the characters that cannot be saved");
}

/** Trimmed text that must be there; `whenEmpty` asks for it. */
export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return z
    .string(whenEmpty)
    .trim()
    .overwrite((text) => (isBlank(text) ? "" : text))
    .min(1, whenEmpty)
    .max(max, `Use at most ${max} characters`)
    .refine(isStorable, "Remove the characters that cannot be saved");
}

export const searchField = optionalText(100).optional();
