import { readdirSync } from "node:fs";
import { defineConfig, type OxlintOverride } from "oxlint";
import { FEATURE_LAYERS } from "./feature-layers.ts";

interface Ban {
  regex: string;
  message: string;
}

const TESTS = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "**/testing/**", "**/access-cases.ts"];

const apps: Ban = {
  regex: "^@overseas/(api|mobile)(/|$)|/apps/",
  message: "Apps are leaves: move what is shared into a package.",
};
const react: Ban = {
  regex: "^(react|expo|@expo|@react-native|@tanstack/react)|^zustand$",
  message: "Packages are plain TypeScript. React and Expo belong in apps/mobile.",
};
const nodeBuiltins: Ban = { regex: "^node:", message: "This code also runs on phones." };
const io: Ban = {
  regex: "^(@overseas/client|axios|pg|ws|hono|drizzle-orm)(/|$)",
  message: "The domain package holds schemas and pure rules, with no I/O.",
};
const features: Ban = {
  regex: "^(@/|(\\.\\./)+)features/",
  message: "Shared layers know no feature: let the feature pass in what is needed.",
};
const routes: Ban = {
  regex: "^(@/|(\\.\\./)+)app/",
  message: "Only the router imports a route file.",
};
const assembly: Ban = {
  regex: "^(\\.\\./)+((features|app|server)\\.ts$|cli/)",
  message: "The assembly imports features, never the other way round.",
};
const demo: Ban = {
  regex: "^\\.{1,2}/(.*/)?demo/",
  message: "Sample data is reachable only through the demo command.",
};

const dateBarrel: Ban = {
  regex: "^date-fns$",
  message: 'Import by path, as "date-fns/addDays": the whole library takes a second to load.',
};

/** Bans imports from source files. A later layer replaces an earlier one's list. */
function layer(files: string[], patterns: Ban[]): OxlintOverride {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [...patterns, dateBarrel] }] },
  };
}

/** Bans each feature of an app from importing those that follow it in the table. */
function featureOrder(app: keyof typeof FEATURE_LAYERS, bans: Ban[]): OxlintOverride[] {
  const folder = `apps/${app}/src/features`;
  const order = Object.values(FEATURE_LAYERS[app]).flat();
  const unplaced = readdirSync(new URL(folder, import.meta.url)).find(
    (name) => !order.includes(name),
  );
  if (unplaced) throw new Error(`Give ${folder}/${unplaced} its place in feature-layers.ts.`);

  return order.map((name, index) => {
    const higher: Ban = {
      regex: `^(@/|(\\.\\./)+)(features/)?(${order.slice(index + 1).join("|")})/`,
      message: `That feature is above ${name} in feature-layers.ts. Let the higher one compose the two.`,
    };
    return layer([`${folder}/${name}/**`], [...bans, higher]);
  });
}

export default defineConfig({
  plugins: ["typescript", "unicorn", "oxc", "import", "promise"],
  categories: { correctness: "error" },
  options: { typeAware: true },
  ignorePatterns: ["**/dist/**", "apps/mobile/src/**/locales/**"],
  rules: {
    eqeqeq: ["error", "always", { null: "ignore" }],
    "no-console": "error",
    "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    "prefer-const": "error",
    "import/no-cycle": "error",
    "import/no-duplicates": "error",
    "typescript/consistent-type-imports": "error",
    "typescript/explicit-function-return-type": ["error", { allowExpressions: true }],
    "typescript/no-explicit-any": "error",
    "typescript/no-misused-promises": ["error", { checksVoidReturn: { attributes: false } }],
    "typescript/only-throw-error": "error",
    "typescript/switch-exhaustiveness-check": [
      "error",
      { considerDefaultExhaustiveForUnions: true },
    ],
    "unicorn/prefer-node-protocol": "error",
  },
  overrides: [
    layer(["packages/domain/src/**"], [apps, react, nodeBuiltins, io]),
    layer(["packages/client/src/**"], [apps, react, nodeBuiltins]),
    layer(["apps/api/src/**"], [apps, react, demo]),
    layer(["apps/api/src/platform/**"], [apps, react, demo, assembly, features]),
    ...featureOrder("api", [apps, react, demo, assembly]),
    layer(["apps/api/src/demo/**", "apps/api/src/cli/demo-command.ts"], [apps, react]),
    layer(["apps/mobile/src/**"], [apps, nodeBuiltins, routes]),
    layer(["apps/mobile/src/{ui,device,session}/**"], [apps, nodeBuiltins, routes, features]),
    ...featureOrder("mobile", [apps, nodeBuiltins, routes]),
    {
      files: ["apps/mobile/**"],
      plugins: ["react"],
      rules: { "react/rules-of-hooks": "error", "react/exhaustive-deps": "error" },
    },
    {
      // Printing is what these programs are for.
      files: ["apps/api/src/cli/**", "**/scripts/**", "bench/**", "e2e/**"],
      rules: { "no-console": "off" },
    },
    {
      files: [...TESTS, "**/*.{js,cjs,mjs}"],
      rules: {
        "no-restricted-imports": "off",
        "typescript/explicit-function-return-type": "off",
        "typescript/unbound-method": "off",
      },
    },
  ],
});
