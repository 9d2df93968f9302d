import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

/** Starts the real demo on a free loopback port, and gives an axios adapter that reaches it. */
export async function startDemoServer() {
  const folder = mkdtempSync(join(tmpdir(), "overseas-data-"));
  const command = join(__dirname, "../../../api/src/cli/overseas.ts");
  const demo = spawn(process.execPath, [command, "demo"], {
    env: { PORT: "0", DATA_DIR: folder },
    stdio: ["ignore", "pipe", "inherit"],
  });
  let origin;
  for await (const line of createInterface(demo.stdout)) {
    [origin] = /http:\/\/[\d.:]+/.exec(line) ?? [];
    if (origin) break;
  }
  if (!origin) throw new Error("The demo did not start");

  return {
    async adapter({ method, url, data, headers }) {
      const sent = request(`${origin}/api${url}`, { method, headers: headers.toJSON() }).end(data);
      const [answer] = await once(sent, "response");
      return { status: answer.statusCode, headers: answer.headers, data: await text(answer) };
    },
    async stop() {
      demo.kill("SIGKILL");
      await once(demo, "exit");
      rmSync(folder, { recursive: true });
      rmSync(`${folder}.lock`, { recursive: true, force: true });
    },
  };
}
