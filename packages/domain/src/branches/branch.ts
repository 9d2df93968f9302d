import { z } from "zod";
import { idField } from "../contract/fields.ts";

export const branchSchema = z.object({
  id: idField,
  name: z.string(),
  address: z.string(),
  city: z.string(),
  /** What else people call the place, such as Bangalore for Bengaluru. A search finds these too. */
  other_names: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: z.string(),
  /** IANA name. Visit times are shown in it. */
  time_zone: z.string(),
});
export type Branch = z.infer<typeof branchSchema>;
