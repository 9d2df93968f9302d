import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { connect } from "@overseas/api/cli/connect";
import { UNHURRIED } from "@overseas/api/platform/database-deadlines";
import { openPlatform, type Platform } from "@overseas/api/platform/platform";
import { Cast } from "@overseas/api/testing/cast";
import {
  type OverseasProcess,
  SERVE_SETTINGS,
  startOverseas,
} from "@overseas/api/testing/overseas-process";
import {
  createScratchDatabase,
  type ScratchDatabase,
} from "@overseas/api/testing/scratch-database";
import { testConfig } from "@overseas/api/testing/test-config";

type Settings = Record<string, string | undefined>;

/** An empty PostgreSQL database and data folder, and whatever is started on them, removed together. */
export class Installation {
  readonly database: ScratchDatabase;
  readonly dataDir: string;
  readonly #cleanup = new AsyncDisposableStack();
  #platform: Platform | undefined;

  private constructor(database: ScratchDatabase, dataDir: string) {
    this.database = database;
    this.dataDir = dataDir;
    this.#cleanup.defer(() => rm(dataDir, { recursive: true, force: true }));
    this.#cleanup.defer(database.drop);
  }

  /** On the server at TEST_DATABASE_URL, unless another is named. */
  static async create(postgresUrl?: string): Promise<Installation> {
    return new Installation(
      await createScratchDatabase(undefined, postgresUrl),
      await mkdtemp(join(tmpdir(), "overseas-installation-")),
    );
  }

  get settings(): Settings {
    return { ...SERVE_SETTINGS, DATABASE_URL: this.database.url, DATA_DIR: this.dataDir };
  }

  async start(mode: "serve" | "demo", settings: Settings = {}): Promise<OverseasProcess> {
    const server = await startOverseas(mode, { ...this.settings, ...settings });
    this.#cleanup.defer(async () => {
      await server.stop("SIGKILL");
    });
    return server;
  }

  /** A way into the database and the files that goes around every server. */
  async platform(): Promise<Platform> {
    if (!this.#platform) {
      const config = testConfig({ ...this.settings, LOG_LEVEL: "silent" });
      this.#platform = await openPlatform(config, { pool: await connect(config, UNHURRIED) });
      this.#cleanup.defer(this.#platform.close);
    }
    return this.#platform;
  }

  /** Makes signed-in people who call `server`. */
  async cast(server: { url: string }): Promise<Cast> {
    return new Cast(await this.platform(), server.url);
  }

  async rows<Row extends object>(text: string, values?: unknown[]): Promise<Row[]> {
    return (await (await this.platform()).pool.query<Row>({ text, values })).rows;
  }

  /** Holds a person's row meanwhile, as a transaction left open in psql would. */
  async withProfileLocked(id: string, meanwhile: () => Promise<void>): Promise<void> {
    await (
      await this.platform()
    ).db.transaction(async (tx) => {
      await tx.execute(`select from profiles where id = '${id}' for update`);
      await meanwhile();
    });
  }

  close(): Promise<void> {
    return this.#cleanup.disposeAsync();
  }
}
