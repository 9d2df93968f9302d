import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app.ts";
import { authenticate } from "./features/accounts/authenticate.ts";
import { serveLiveSockets } from "./platform/live-sockets.ts";
import type { Platform } from "./platform/platform.ts";

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

export async function startServer(platform: Platform): Promise<RunningServer> {
  const listener = getRequestListener(createApp(platform).fetch);
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(platform.config.PORT, platform.config.HOST), "listening");
  const closeSockets = serveLiveSockets(server, platform, authenticate);
  return {
    url: `http://${platform.config.HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      closeSockets();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
