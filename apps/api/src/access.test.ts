import { describe, expect, test } from "vitest";
import { routes } from "./features.ts";
import { testServer } from "./testing/test-server.ts";

const server = await testServer();
const modules = import.meta.glob("./features/*/access-cases.ts", {
  eager: true,
  import: "accessCases",
});
const cases = Object.values(modules).flat();
const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const named = cases.map((accessCase) => [nameOf(accessCase.endpoint), accessCase]);
const SOME_ID = "00000000-0000-4000-8000-000000000000";

test("every route in the OpenAPI document has an access case", async () => {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const documented = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) =>
      nameOf({ method, path: path.replaceAll(/\{(\w+)\}/g, ":$1") }),
    ),
  );
  expect(documented).toHaveLength(routes.length);
  expect(new Set(["GET /health", ...named.map(([name]) => name)])).toEqual(new Set(documented));
});

describe.each(named.filter(([, { endpoint }]) => endpoint.access !== "public"))(
  "%s",
  (_name, accessCase) => {
    const { endpoint, guards, arrange } = accessCase;

    test("turns away every outsider", async () => {
      const { student, counsellor } = await server.pair();
      const request = (await arrange?.({ cast: server, student, counsellor })) ?? {
        params: { id: SOME_ID },
      };
      const forged = server.anonymous;
      forged.token = `${student.token.slice(0, -8)}AAAAAAAA`;
      const outsiders = {
        classmate: await server.student(counsellor),
        unassigned: await server.student(),
        colleague: await server.counsellor({ branch_id: counsellor.branch_id }),
        stranger: await server.counsellor(),
      };
      const sockets = await Promise.all(
        Object.values(outsiders).map((outsider) => outsider.listen()),
      );
      const statusFor = async (caller) => (await caller.attempt(endpoint, request)).status;
      const refusalFor = (role) => ([role, "signed_in"].includes(endpoint.access) ? 404 : 403);

      const expected = { anonymous: 401, forged: 401 };
      if (endpoint.access === "student") expected.counsellor = 403;
      if (endpoint.access === "counsellor") expected.student = 403;
      if (guards !== "nothing") {
        expected.classmate = expected.unassigned = refusalFor("student");
        expected.stranger = refusalFor("counsellor");
      }
      if (guards === "student") expected.colleague = refusalFor("counsellor");

      const callers = { anonymous: server.anonymous, forged, student, counsellor, ...outsiders };
      const actual = {};
      for (const who of Object.keys(expected)) actual[who] = await statusFor(callers[who]);
      expect(actual).toEqual(expected);
      if (guards === "nothing") return;

      // The refusals were about the caller: the same request succeeds for its owner.
      const owner = endpoint.access === "counsellor" || guards === "branch" ? counsellor : student;
      expect(await statusFor(owner)).toBeLessThan(300);

      // Whatever that published has arrived once a later event has.
      server.platform.bus.publish("everyone", { type: "resync" });
      await expect
        .poll(() => sockets.every(({ events }) => events.some(({ type }) => type === "resync")))
        .toBe(true);
      expect(JSON.stringify(sockets.map(({ events }) => events))).not.toContain(student.id);
      for (const socket of sockets) socket.close();
    });
  },
);
