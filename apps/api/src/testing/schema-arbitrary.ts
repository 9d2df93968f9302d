import * as fc from "fast-check";
import { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;

const AWKWARD_TEXT = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "%",
  "\\",
  "'",
  "../..",
  "__proto__",
  "null",
  "NaN",
  "-1",
  "1e309",
  "2147483648",
  "9007199254740993",
  "0000-00-00",
  "2027-02-30",
  "👩🏽‍🎓",
  "नमस्ते",
  "\r\nX: y",
  "x".repeat(3000),
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308];

/** Well-formed values at the ends of what each format can say. */
const FORMATS: Record<string, fc.Arbitrary<string>> = {
  uuid: fc.oneof(fc.uuid({ version: 4 }), fc.constant("00000000-0000-0000-0000-000000000000")),
  date: fc.constantFrom("0000-01-01", "2000-01-01", "2096-02-29", "2099-12-31", "9999-12-31"),
  "date-time": fc.constantFrom(
    "0000-01-01T00:00:00Z",
    "2098-03-01T10:00:00Z",
    "2098-03-01T10:00:00.123456789+23:59",
    "9999-12-31T23:59:59-23:59",
  ),
};

/** A value of any kind, whatever the field expects. */
export const anyValue: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [[]], [null]),
  fc.jsonValue({ maxDepth: 2 }),
  // What a cursor looks like from outside.
  fc
    .array(fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_NUMBERS), { maxLength: 3 })
    .map((parts) => Buffer.from(JSON.stringify(parts)).toString("base64url")),
);

/** Values that have the schema's shape and sit at its edges, so that they get past validation. */
function fitting(schema: Schema): fc.Arbitrary<unknown> {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map(fitting));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ("const" in schema) return fc.constant(schema.const);

  switch (schema.type) {
    case "object":
      return fc.record(Object.fromEntries(fieldsOf(schema)), {
        requiredKeys: schema.required ?? [],
      });
    case "array":
      return fc.array(fitting((schema.items ?? {}) as Schema), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 3,
      });
    case "string":
      return (
        FORMATS[schema.format ?? ""] ??
        fc.oneof(
          fc.constantFrom(...AWKWARD_TEXT, "someone@example.com", "+919876543210"),
          fc.string({ unit: "binary", minLength: schema.minLength }),
          fc.constant("म".repeat(schema.maxLength ?? 100)),
        )
      );
    case "integer":
    case "number": {
      const { minimum = -1e9, maximum = 1e9 } = schema;
      const inside = [...AWKWARD_NUMBERS, 1, 6.5, 72].filter((n) => n >= minimum && n <= maximum);
      return fc.constantFrom(minimum, maximum, ...inside);
    }
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      return anyValue;
  }
}

function fieldsOf({ properties = {} }: Schema): [string, fc.Arbitrary<unknown>][] {
  return Object.entries(properties).map(([name, field]) => [name, fitting(field as Schema)]);
}

export interface Shape {
  /** The whole value. */
  whole: fc.Arbitrary<unknown>;
  fields: [name: string, value: fc.Arbitrary<unknown>][];
}

export function shapeOf(schema: z.ZodType): Shape {
  const described = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  return {
    whole: fitting(described),
    fields: (described.anyOf ?? described.oneOf ?? [described]).flatMap(fieldsOf),
  };
}
