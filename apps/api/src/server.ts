import { once } from "node:events";
import { createServer } from "node:http";
import type { Server } from "node:http";
import { isIPv6 } from "node:net";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app.ts";
import { authenticate } from "./features/sign-in/authenticate.ts";
import { serveLiveSockets } from "./platform/live-sockets.ts";
import type { Platform } from "./platform/platform.ts";
import { requestLog } from "./platform/request-log.ts";
import { API_HEADERS, webHeaders } from "./platform/web/security-headers.ts";
import { webApp } from "./platform/web/web-app.ts";

const API_PATH = /^\/api(\/|\?|$)/;
/** Longer than a proxy keeps an idle connection, so that it never reuses one as we close it. */
const KEEP_ALIVE_MS = 75_000;
/** Enough for a 10 MB upload at 100 kbit/s. */
const REQUEST_DEADLINE_MS = 15 * 60_000;
const SILENCE_DEADLINE_MS = 120_000;

export interface RunningServer {
  url: string;
  /** Stops listening, and gives requests that are under way `graceMs` to finish. */
  close: (graceMs?: number) => Promise<void>;
}

/** Serves the API and its socket under `/api`, and the web app in `webRoot` everywhere else. */
export async function startServer(platform: Platform, webRoot?: string): Promise<RunningServer> {
  const { config, log } = platform;
  const app = createApp(platform);
  const api = getRequestListener(app.fetch);
  const web = webRoot === undefined ? api : getRequestListener(webApp(webRoot).fetch);
  const pageHeaders = webHeaders(config);
  const logRequest = requestLog(
    log,
    app.routes.map(({ path }) => path),
  );

  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_MS,
      requestTimeout: REQUEST_DEADLINE_MS,
      // Some clients offer HTTP/2 with every request, which must still be answered as it is.
      shouldUpgradeCallback: ({ headers }) => headers.upgrade?.toLowerCase() === "websocket",
    },
    (request, response) => {
      if (API_PATH.test(request.url ?? "")) {
        logRequest(request, response);
        void api(request, response.setHeaders(API_HEADERS));
      } else {
        void web(request, response.setHeaders(pageHeaders));
      }
    },
  ).setTimeout(SILENCE_DEADLINE_MS);
  await once(server.listen(config.PORT, config.HOST), "listening");
  const closeSockets = serveLiveSockets(server, platform, authenticate);

  const host = isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST;
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close(graceMs = 0) {
      closeSockets();
      await drain(server, graceMs);
    },
  };
}

async function drain(server: Server, graceMs: number): Promise<void> {
  // A kept-alive connection stays open after its answer, so look for idle ones again and again.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}
