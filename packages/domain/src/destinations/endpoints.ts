import { endpoint, listOf } from "../contract/endpoint.ts";
import { ratesSchema } from "../money/rates.ts";
import { guideSchema } from "./guide.ts";

export const listDestinations = endpoint({
  method: "get",
  path: "/destinations",
  summary: "All eight guides, whole, and the exchange rates, so that every page opens offline",
  access: "signed_in",
  response: listOf(guideSchema).extend({ rates: ratesSchema }),
});
