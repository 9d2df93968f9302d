import { getHealth } from "@overseas/domain/contract/health";
import { Refusal } from "./refusal.ts";
import { route } from "./route.ts";
import type { Route } from "./route.ts";

export const healthRoute: Route = route(getHealth, async ({ pool }) => {
  try {
    await pool.query({ text: "select 1" });
  } catch {
    throw new Refusal(503, "database_down", "The database is not answering");
  }
  return { status: "ok", database: "ok" } as const;
});
