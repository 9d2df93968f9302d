import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { routes } from "./features.ts";
import { anyValue, shapeOf } from "./testing/schema-arbitrary.ts";
import { testServer } from "./testing/test-server.ts";

const server = await testServer({ RATE_LIMIT_FACTOR: 1e6 });
const cases = Object.values(
  import.meta.glob("./features/*/access-cases.ts", { eager: true, import: "accessCases" }),
).flat();

const PARTS = ["params", "query", "body"];
const runs = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 50),
  endOnFailure: true,
};

/** A check that fails without ending the parse lets these reach code that expects better. */
const WRONG_VALUES = ["x".repeat(5000), "a\0b", "", 1e308, -1, 0.5, null, [], [{}], {}];

const MALFORMED_BODIES = [
  ["application/json", "{"],
  ["application/json", "null"],
  ["application/json", "[".repeat(30_000) + "]".repeat(30_000)],
  ["application/json", '{"__proto__":{"role":"counsellor"},"constructor":1}'],
  ["application/json", JSON.stringify({ padding: "x".repeat(70_000) })],
  ["application/json; charset=utf-16", new Uint8Array([0xff, 0xfe, 0x7b, 0x00, 0xc3])],
  ["application/x-www-form-urlencoded", "a=%"],
  ["multipart/form-data", "no boundary"],
  ["multipart/form-data; boundary=b", "--b\r\nContent-Disposition: form-data; name="],
  [
    "multipart/form-data; boundary=b",
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7 cut short',
  ],
];

/** Fresh people, and where the route has one, a request that would succeed: faults hide behind validation. */
async function arrange(endpoint) {
  const owners = { cast: server, ...(await server.pair()) };
  const accessCase = cases.find((each) => each.endpoint === endpoint);
  const callers =
    endpoint.access in owners ? [owners[endpoint.access]] : [owners.student, owners.counsellor];
  return { callers, valid: await accessCase?.arrange?.(owners) };
}

/** A request of the right shape, and up to three changes to make to it. */
function trials(endpoint) {
  const shapes = PARTS.filter((part) => endpoint[part]).map((part) => [
    part,
    shapeOf(endpoint[part]),
  ]);
  const changes = shapes.flatMap(([part, { fields }]) =>
    fields.map(([name, fitting]) =>
      fc.tuple(fc.constant(part), fc.constant(name), fc.oneof(fitting, anyValue)),
    ),
  );
  return fc.record({
    caller: fc.nat(1),
    shaped: fc.record(Object.fromEntries(shapes.map(([part, { whole }]) => [part, whole]))),
    changes: fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 3 }),
  });
}

function change(request, changes) {
  return changes.reduce((changed, [part, name, value]) => {
    // A URL cannot carry half of a surrogate pair.
    const carried = part === "params" && typeof value === "string" ? value.toWellFormed() : value;
    return { ...changed, [part]: { ...changed[part], [name]: carried } };
  }, request);
}

function expectNoFault({ status, error }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(error?.message).toEqual(expect.any(String));
}

const taking = routes
  .map(({ endpoint }) => endpoint)
  .filter((endpoint) => PARTS.some((part) => endpoint[part]));

describe.each(taking.map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]))(
  "%s",
  (_name, endpoint) => {
    test("answers any values without a 5xx", async () => {
      let world;
      const property = fc.asyncProperty(trials(endpoint), async ({ caller, shaped, changes }) => {
        world ??= await arrange(endpoint);
        const request = change(world.valid ?? shaped, changes);
        const outcome = await world.callers[caller % world.callers.length].attempt(
          endpoint,
          request,
        );
        expectNoFault(outcome);
        // A write that went through has used up what was arranged for it.
        if (outcome.status < 300 && endpoint.method !== "get") world = undefined;
      });
      await fc.assert(property, runs);
    });

    test("answers each kind of wrong value in each field without a 5xx", async () => {
      const { callers, valid } = await arrange(endpoint);
      const [{ shaped }] = await fc.sample(trials(endpoint), { seed: 1, numRuns: 1 });
      for (const part of PARTS.filter((each) => endpoint[each])) {
        for (const [name] of shapeOf(endpoint[part]).fields) {
          for (const value of WRONG_VALUES) {
            const request = change(valid ?? shaped, [[part, name, value]]);
            expectNoFault(await callers[0].attempt(endpoint, request));
          }
        }
      }
    });

    if (!endpoint.body) return;
    test("answers malformed bodies without a 5xx", async () => {
      const { callers, valid } = await arrange(endpoint);
      const path = endpoint.path.replaceAll(
        /:(\w+)/g,
        (_, name) => valid?.params?.[name] ?? callers[0].id,
      );
      for (const [type, body] of MALFORMED_BODIES) {
        const response = await fetch(`${server.url}/api${path}`, {
          method: endpoint.method.toUpperCase(),
          headers: { authorization: `Bearer ${callers[0].token}`, "content-type": type },
          body,
        });
        const text = await response.text();
        expectNoFault({ status: response.status, error: text && JSON.parse(text).error });
      }
    });
  },
);
