import { endpoint } from "@overseas/domain/contract/endpoint";
import { z } from "zod";
import { Refusal } from "./refusal.ts";
import { route } from "./route.ts";
import type { Route } from "./route.ts";

const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "200 while the database answers, else 503",
  access: "public",
  response: z.object({ status: z.literal("ok"), database: z.literal("ok") }),
});

export const healthRoute: Route = route(getHealth, async ({ database }) => {
  try {
    await database.query({ text: "select 1" });
  } catch {
    throw new Refusal(503, "database_down", "The database is not answering");
  }
  return { status: "ok", database: "ok" } as const;
});
