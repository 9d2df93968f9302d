import { defineConfig } from "tsdown";
import published from "../../package.json" with { type: "json" };

// The published package depends only on what has native code or WebAssembly. The rest is bundled.
const installed = Object.keys(published.dependencies);
const isInstalled = (id: string): boolean =>
  installed.some((name) => id === name || id.startsWith(`${name}/`));

export default defineConfig({
  entry: { overseas: "src/cli/overseas.ts", "heic-worker": "src/platform/files/heic-worker.ts" },
  // As deep as src/cli, so that paths to the migrations and the web export hold in both.
  outDir: "dist/cli",
  platform: "node",
  target: "node24",
  fixedExtension: false,
  dts: false,
  deps: { neverBundle: isInstalled, alwaysBundle: (id) => !isInstalled(id), onlyBundle: false },
});
