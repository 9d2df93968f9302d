import { z } from "zod";
import { endpoint } from "./endpoint.ts";

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "200 while the database answers, else 503",
  access: "public",
  response: z.object({ status: z.literal("ok"), database: z.literal("ok") }),
});
