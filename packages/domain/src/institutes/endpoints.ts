import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, requiredText, searchField } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { instituteSchema } from "./institute.ts";

export const listInstitutes = endpoint({
  method: "get",
  path: "/institutes",
  summary: "Institutes by name; every word of `q` must be in the name or city",
  access: "signed_in",
  query: z.object({
    q: searchField,
    destination: destinationSchema.optional(),
    cursor: cursorField,
  }),
  response: listOf(instituteSchema),
});

export const addInstitute = endpoint({
  method: "post",
  path: "/institutes",
  summary: "Add an institute that is not listed, or get the one that already is",
  access: "counsellor",
  body: z.object({
    name: requiredText(200, "Enter the institute's name"),
    city: requiredText(100, "Enter the city"),
    destination: destinationSchema,
  }),
  response: instituteSchema,
});
