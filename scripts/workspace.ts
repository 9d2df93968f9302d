import { readdirSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import manifest from "../package.json" with { type: "json" };
import { ROOT, step } from "./command.ts";
import { whenChanged } from "./when-changed.ts";

const PNPM_HOME = ".tools/pnpm";
const WEB_EXPORT = "apps/mobile/dist/web";
const COMPRESSIBLE = /\.(js|css|ttf|svg)$/;

/** Installs the pinned pnpm and, with it, the workspace. Later commands find both on PATH. */
export async function install(): Promise<void> {
  // npm hands its own flags to scripts, and these would redirect or empty the installs below.
  for (const flag of ["global", "location", "dry_run", "force", "omit"]) {
    delete process.env[`npm_config_${flag}`];
  }
  process.env.PATH = join(ROOT, PNPM_HOME, "node_modules/.bin") + delimiter + process.env.PATH;
  process.env.EXPO_OFFLINE ??= "1";
  process.env.EXPO_NO_TELEMETRY ??= "1";

  const pnpm = manifest.packageManager;
  await whenChanged({ inputs: [], settings: pnpm, stamp: `${PNPM_HOME}/.inputs` }, () =>
    step(`Fetching ${pnpm}`, ["npm", "install", "--prefix", PNPM_HOME, "--no-audit", pnpm]),
  );
  await whenChanged(
    { inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml"], stamp: "node_modules/.inputs" },
    () =>
      step("Installing dependencies", [
        "pnpm",
        "install",
        "--frozen-lockfile",
        "--config.confirm-modules-purge=false",
      ]),
  );
}

export async function buildWebApp(): Promise<void> {
  await whenChanged(
    {
      inputs: [
        "apps/mobile/*",
        "apps/mobile/{src,assets,public}/**",
        "packages/*/src/**",
        "pnpm-lock.yaml",
      ],
      settings: Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
      stamp: `${WEB_EXPORT}/.inputs`,
    },
    async () => {
      await step("Building the web app", ["pnpm", "--filter", "@overseas/mobile", "export:web"]);
      const folder = join(ROOT, WEB_EXPORT);
      const files = readdirSync(folder, { recursive: true, encoding: "utf8" });
      await Promise.all(
        files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(folder, file))),
      );
    },
  );
}

/** Compressing once, here, saves the server from doing it for every visitor. */
async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Node does not run TypeScript from inside node_modules, so the installed command is a bundle. */
export async function buildCommand(): Promise<void> {
  await step("Bundling the overseas command", ["pnpm", "--filter", "@overseas/api", "build"]);
}
