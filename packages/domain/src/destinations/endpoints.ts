import { endpoint, listOf } from "../contract/endpoint.ts";
import { guideSchema } from "./guide.ts";

export const listDestinations = endpoint({
  method: "get",
  path: "/destinations",
  summary: "All eight guides, whole, so that every page opens offline",
  access: "signed_in",
  response: listOf(guideSchema),
});
