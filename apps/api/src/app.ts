import type { HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import { routePath } from "hono/route";
import { authenticate, recall } from "./features/sign-in/authenticate.ts";
import { isOutage } from "./platform/is-outage.ts";
import { openApiDocument } from "./platform/openapi-document.ts";
import type { Platform } from "./platform/platform.ts";
import { notFound, Refusal } from "./platform/refusal.ts";
import { serveRoute } from "./platform/serve-route.ts";
import { routes } from "./features.ts";

export type App = Hono<{ Bindings: HttpBindings }>;

/** Everything under `/api` but the socket. */
export function createApp(platform: Platform): App {
  const app: App = new Hono();
  for (const route of routes) {
    const { method, path } = route.endpoint;
    app.on(method, `/api${path}`, (http) =>
      serveRoute(platform, { authenticate, recall }, route, http),
    );
  }

  let document: object | undefined;
  app.get("/api/openapi.json", (http) => {
    document ??= openApiDocument(routes.map(({ endpoint }) => endpoint));
    return http.json(document);
  });

  app.notFound((http) => http.json(notFound("page").body, 404));
  app.onError((error, http) => {
    if (error instanceof Refusal) {
      if (error.retryAfterSeconds) http.header("Retry-After", String(error.retryAfterSeconds));
      return http.json(error.body, error.status);
    }
    if (isOutage(error)) {
      platform.log.warn({ err: error, route: routePath(http) }, "database unreachable");
      const message = "Our server is not available just now. Try again in a moment";
      return http.json({ error: { code: "database_down", message } }, 503);
    }
    platform.log.error({ err: error, route: routePath(http) }, "request failed");
    const message = "Something went wrong on our side. Try again";
    return http.json({ error: { code: "server_error", message } }, 500);
  });
  return app;
}
