#!/usr/bin/env node
// The installed `overseas` command.
import { homedir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { runOnNode24 } from "./run-on-node-24.js";

await runOnNode24(
  fileURLToPath(new URL("../apps/api/dist/cli/overseas.js", import.meta.url)),
  join(process.env.XDG_CACHE_HOME ?? join(homedir(), ".cache"), "overseas", "node"),
);
