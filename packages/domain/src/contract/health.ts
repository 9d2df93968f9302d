import { z } from "zod";
import { endpoint } from "./endpoint.ts";

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "Whether the server is up; the app's connection probe",
  access: "public",
  response: z.object({ status: z.literal("ok") }),
});
