import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import { createProxyServer } from "httpxy";
import { freePort } from "../apps/api/src/testing/free-port.ts";
import { type Command, run } from "./command.ts";

const HOST = "127.0.0.1";

/**
 * Runs the demo, which restarts on a change, and Expo's development server, which refreshes
 * the app. One address fronts both, since the web app's cookie works on its own origin alone.
 */
export async function develop([node, ...overseas]: Command): Promise<number> {
  const [apiPort, appPort] = [await freePort(), await freePort()];
  const targetOf = ({ url = "" }: IncomingMessage): { target: string } => ({
    target: url.startsWith("/api/") ? `http://${HOST}:${apiPort}` : `http://localhost:${appPort}`,
  });
  const proxy = createProxyServer();
  // While either is restarting, its requests fail as they would behind any proxy.
  const front = createServer((request, response) => {
    proxy.web(request, response, targetOf(request)).catch(() => response.destroy());
  }).on("upgrade", (request, socket, head) => {
    proxy.ws(request, socket as Socket, targetOf(request), head).catch(() => socket.destroy());
  });
  const port = Number(process.env.PORT ?? 4000);
  await once(front.listen(port, HOST), "listening");
  console.log(`\nOpen http://${HOST}:${port}. It fronts both of the addresses that follow.\n`);

  const expo: Command = ["pnpm", "--filter", "@overseas/mobile", "exec", "expo", "start"];
  const codes = await Promise.all([
    run([node, "--watch", "--watch-preserve-output", ...overseas, "demo"], {
      PORT: String(apiPort),
    }),
    run([...expo, "--localhost", "--port", String(appPort)]),
  ]);
  front.close().closeAllConnections();
  return Math.max(...codes);
}
