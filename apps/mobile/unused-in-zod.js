const { dirname, join } = require("node:path");

const ZOD = dirname(require.resolve("zod/package.json"));

/**
 * Files that zod re-exports and the app never calls, which Metro leaves out. Zod offers no entry
 * without them, and Expo's tree shaking keeps all of a namespace. English is loaded by its own path.
 * `src/unused-in-zod.test.ts` fails when a new zod moves one or comes to need it.
 */
module.exports = [
  "v4/locales/index.js",
  "v4/core/compile.js",
  "v4/core/serialize.js",
  "v4/classic/deserialize.js",
  "v4/classic/from-json-schema.js",
].map((file) => join(ZOD, file));
