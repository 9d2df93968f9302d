import { hash } from "node:crypto";
import { expect, test } from "vitest";
import { testServer } from "./testing/test-server.ts";

// After changing an endpoint, `npm run pnpm -- contract` rewrites both files.

const server = await testServer();
const served = await (await fetch(`${server.url}/api/openapi.json`)).json();

test("the committed openapi.json is the one that is served", async () => {
  await expect(`${JSON.stringify(served, null, 2)}\n`).toMatchFileSnapshot("../../../openapi.json");
});

test("the app's stored cache is tied to the shapes of today's answers", async () => {
  const answers = Object.values(served.paths).flatMap((methods) =>
    Object.values(methods).map(({ responses }) => responses[200]),
  );
  const shapes = hash("sha256", JSON.stringify([answers, served.components.schemas])).slice(0, 12);
  const source = `/** A hash of every answer's schema, written by \`npm run pnpm -- contract\`. */
export const ANSWER_SHAPES = "${shapes}";
`;
  await expect(source).toMatchFileSnapshot(
    "../../../packages/domain/src/contract/answer-shapes.ts",
  );
});
