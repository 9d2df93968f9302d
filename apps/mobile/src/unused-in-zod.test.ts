import { globSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { parseSync } from "@babel/core";
import UNUSED_IN_ZOD from "../unused-in-zod";

const ENTRY = join(dirname(require.resolve("zod/package.json")), "index.js");

function statementsOf(file) {
  const options = { configFile: false, babelrc: false, sourceType: "module" };
  return parseSync(readFileSync(file, "utf8"), options).program.body;
}

/** Each statement of the bundled part of zod that names a file which is left out. */
function linksToUnused() {
  const [bundled, links] = [new Set([ENTRY]), []];
  for (const file of bundled) {
    for (const statement of statementsOf(file).filter(({ source }) => source)) {
      const target = join(dirname(file), statement.source.value);
      if (UNUSED_IN_ZOD.includes(target)) links.push({ statement, target });
      else bundled.add(target);
    }
  }
  return links;
}

function namesIn({ specifiers = [], declaration }) {
  const declared = declaration ? (declaration.declarations ?? [declaration]) : [];
  return [...specifiers.map(({ exported }) => exported), ...declared.map(({ id }) => id)].flatMap(
    (identifier) => identifier?.name ?? [],
  );
}

const links = linksToUnused();

test("zod still has each file that Metro leaves out, and only re-exports it", () => {
  expect(new Set(links.map(({ target }) => target))).toEqual(new Set(UNUSED_IN_ZOD));
  const imported = links.filter(({ statement }) => statement.type === "ImportDeclaration");
  expect(imported.map(({ target }) => target)).toEqual([]);
});

test("the app calls nothing that those files export", () => {
  const lost = links.flatMap(({ statement, target }) =>
    (statement.type === "ExportAllDeclaration" ? statementsOf(target) : [statement]).flatMap(
      namesIn,
    ),
  );
  const called = globSync(join(__dirname, "../../../{apps/mobile,packages/*}/src/**/*.{ts,tsx}"))
    .filter((file) => !file.includes(".test."))
    .flatMap((file) => readFileSync(file, "utf8").match(/(?<=\bz\.(core\.)?)\w+/g) ?? []);
  expect(lost).toContain("locales");
  expect(called).toContain("object");
  expect(called.filter((name) => lost.includes(name))).toEqual([]);
});
