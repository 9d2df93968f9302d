import { z } from "zod";
import { calendarDateField, requiredText } from "../contract/fields.ts";
import { targetLevelSchema } from "../eligibility/target-level.ts";
import { thresholdsSchema, typicalAsksSchema } from "../eligibility/thresholds.ts";
import type { Range } from "../money/range.ts";
import { destinationSchema } from "./destination.ts";

// Objects are strict because people edit this content by hand: a misspelt key is an error.

const labelField = requiredText(100, "Enter a short label");
const proseField = requiredText(800, "Enter some text");

/** How far a figure can be trusted, and the date that it applies to. */
const basisSchema = z.strictObject({
  /** A published rule, a rule of thumb, or something that is disputed or about to change. */
  standing: z.enum(["rule", "typical", "unsettled"]),
  /** `from`: it took effect on the date. `as_of`: it was so at the date. */
  applies: z.enum(["from", "as_of"]),
  date: z.union(
    [z.string().regex(/^20\d\d(-(0[1-9]|1[0-2]))?$/), calendarDateField],
    "Use a year, month or day, such as 2026, 2026-11 or 2026-11-30",
  ),
});
export type Basis = z.infer<typeof basisSchema>;

const factSchema = z.strictObject({
  label: labelField,
  /** Short enough for a cell of the comparison. */
  value: labelField,
  detail: proseField.optional(),
  basis: basisSchema,
});
export type Fact = z.infer<typeof factSchema>;
const factsField = z.array(factSchema).max(20);

function range(bound: z.ZodNumber): z.ZodType<Range, Range> {
  return z
    .strictObject({ low: bound, high: bound })
    .refine(({ low, high }) => low <= high, { path: ["high"], error: "Must not be below low" });
}

function allDiffer(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

const moneyField = z.number("Use a number, with no commas").min(0).max(10_000_000);

const figureSchema = z.strictObject({
  label: labelField,
  /** For the first year, in the destination's currency. */
  amount: z.union([moneyField, range(moneyField)], 'Use a number, or { "low": 1, "high": 2 }'),
  /** Where the sum differs, by the names in an institute's city. Null if it is unknown there. */
  except_in: z
    .array(
      z.strictObject({ places: z.array(labelField).min(1).max(30), amount: moneyField.nullable() }),
    )
    .max(20)
    .optional(),
  /** With room for a fact's value and detail together. */
  detail: requiredText(1000, "Enter some text").optional(),
  basis: basisSchema,
});

/** A part of the first year's cost: an `amount` or, where none is known, a `value` in words. */
const sumSchema = figureSchema
  // Checked as one object first, since a union cannot name the field that is at fault.
  .partial({ amount: true })
  .extend({ value: labelField.optional() })
  .pipe(
    z.union(
      [figureSchema, factSchema],
      "Give either an amount or, if none is known, a value in words",
    ),
  );
export type Sum = z.infer<typeof sumSchema>;

const intakeSchema = z
  .strictObject({
    /** 1 is January. */
    month: z.int().min(1).max(12),
    /** Most courses start then. */
    main: z.boolean(),
    /** How many months before the start to apply; null where institutes share no season. */
    months_ahead: range(z.int().min(1).max(18)).nullable(),
    /** The last day to apply in one year's round. Other years go by the month. */
    closes_on: calendarDateField.optional(),
    /** The last day of one year's round on which only some courses still take applications. */
    late_until: calendarDateField.optional(),
    note: proseField,
  })
  .refine(
    ({ month, months_ahead, closes_on }) =>
      !closes_on ||
      (months_ahead && (Number(closes_on.slice(5, 7)) + months_ahead.low - month) % 12 === 0),
    { path: ["closes_on"], error: "Must fall in the last month that months_ahead allows" },
  );
export type Intake = z.infer<typeof intakeSchema>;

const calendarField = z
  .array(intakeSchema)
  .refine((starts) => starts.some(({ main }) => main), "Mark at least one intake as main")
  .refine((starts) => allDiffer(starts.map(({ month }) => month)), "List each month once");

const tuitionSchema = z.strictObject({
  /** In the destination's currency. */
  per_year: range(z.int().min(0).max(10_000_000)),
  detail: proseField.optional(),
  basis: basisSchema,
});

const visaDocumentSchema = z.strictObject({
  /** Ties uploads to the checklist, so keep it when rewording. Destinations share a key for one paper. */
  key: z.string().regex(/^[a-z][a-z0-9_]{0,59}$/, "Use lower-case letters, digits and _"),
  label: labelField,
  category: z.enum(["academic", "identity", "visa"]),
  detail: proseField,
  /** Who needs it, if not everyone. */
  only_if: labelField.optional(),
});
export type VisaDocument = z.infer<typeof visaDocumentSchema>;

/** Everything that the app says about one destination, and the thresholds that it is judged by. */
export const guideSchema = z.strictObject({
  destination: destinationSchema,
  name: labelField,
  tagline: labelField,
  reviewed_on: calendarDateField,
  overview: z.array(proseField).min(1).max(5),
  /** Recent or pending changes that make older advice wrong. */
  changes: factsField,
  popular_courses: z.array(labelField).min(1).max(20),
  intakes: z.strictObject({
    starts: calendarField,
    /** In place of `starts`, for a level that keeps its own calendar. */
    by_level: z.partialRecord(targetLevelSchema, calendarField),
    basis: basisSchema,
    facts: factsField,
  }),
  entry: z.strictObject({
    thresholds: thresholdsSchema,
    typical: typicalAsksSchema,
    basis: basisSchema,
    facts: factsField,
  }),
  costs: z.strictObject({
    /** Null at a level for which no figure is known. */
    tuition: z.record(targetLevelSchema, tuitionSchema.nullable()),
    living_funds: sumSchema,
    facts: factsField,
  }),
  visa: z.strictObject({
    name: labelField,
    fee: sumSchema,
    /** Null where the government charges none. */
    health_fee: sumSchema.nullable(),
    facts: factsField,
    steps: z
      .array(z.strictObject({ title: labelField, detail: proseField }))
      .min(1)
      .max(12),
    documents: z
      .array(visaDocumentSchema)
      .min(1)
      .max(25)
      .refine(
        (documents) => allDiffer(documents.map(({ key }) => key)),
        "Give each document its own key",
      ),
    /** Of the steps and documents. */
    basis: basisSchema,
  }),
  work: z.strictObject({ during: factSchema, after: factSchema, facts: factsField }),
  /** For a destination of several countries: how each differs. */
  countries: z
    .array(z.strictObject({ name: labelField, summary: proseField, facts: factsField }))
    .max(20),
  official_links: z
    .array(
      z.strictObject({
        label: labelField,
        url: z
          .url({ protocol: /^https$/, error: "Use an address that starts with https://" })
          .regex(/^[!-~]{1,500}$/, "Use an address with no spaces or accents"),
      }),
    )
    .min(1)
    .max(10),
});
export type Guide = z.infer<typeof guideSchema>;
