// `npm run faults`: the full plan. CI runs a short one, in operations/faults.spec.ts.
import { runFaults } from "./run-faults.ts";

const started = Date.now();
const { messages, moves, uploads, straysSwept } = await runFaults(
  {
    pairs: 8,
    apiKills: 20,
    databaseCrashes: 3,
    databaseSilences: 2,
    lockedRows: 2,
    storeFailures: 2,
  },
  console.log,
);

console.log(`
Stored exactly once: ${messages} messages, ${moves} status moves, ${uploads} uploads.
No row names a missing file. Stray files swept up: ${straysSwept}.
Every device recovered by itself. The run took ${Math.round((Date.now() - started) / 1000)} s.`);
