import { Command } from "commander";
import { awaitsReview } from "../features/administration/restore.ts";
import { readRealConfig } from "../platform/config.ts";
import { readDemoMark } from "../platform/demo-mark.ts";
import { storeFailure } from "../platform/files/stored-file.ts";
import { openPlatform } from "../platform/platform.ts";
import { connect } from "./connect.ts";
import { dataFolder } from "./data-folder.ts";

export const serveCommand: Command = new Command("serve")
  .summary("run a real consultancy")
  .description(
    "Migrate the database, then serve the API and the web app. " +
      "Needs DATABASE_URL, TOKEN_SECRET and TOLL_FREE_NUMBER; docs/deploying.md lists every setting.",
  )
  .action(async () => {
    const config = readRealConfig({ ...process.env, DATA_DIR: dataFolder("real") });
    const pool = await connect(config);
    if (await readDemoMark(pool)) {
      throw new Error(
        "The demo filled this database, and its accounts have a public password. Point DATABASE_URL at another.",
      );
    }
    const platform = await openPlatform(config, { pool });
    if (await awaitsReview(platform.db)) {
      throw new Error(
        'This database was restored from a backup. Check "overseas staff list", disable whoever has left since, then run "overseas restore confirm".',
      );
    }
    // Left to the server, since the other commands may run as root. It serves even if this fails.
    await platform.files.create?.().catch((error: unknown) => storeFailure(platform, error));
    // Loaded only now, so that the administration commands start without the whole server.
    const { serveUntilStopped } = await import("./serve-until-stopped.ts");
    await serveUntilStopped(platform, (url) => {
      // Said at every log level, since whoever started this process waits for it.
      const log = platform.log.child({}, { level: "info" });
      log.info({ url, data_dir: config.DATA_DIR }, "listening");
    });
  });
