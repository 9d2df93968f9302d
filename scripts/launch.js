// The entry behind `npm start`, `npm test` and the other scripts that work on a fresh clone.
import { fileURLToPath } from "node:url";
import { runOnNode24 } from "./run-on-node-24.js";

await runOnNode24(
  fileURLToPath(new URL("tasks.ts", import.meta.url)),
  fileURLToPath(new URL("../.tools/node", import.meta.url)),
);
