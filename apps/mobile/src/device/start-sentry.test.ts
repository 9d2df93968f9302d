import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import * as Sentry from "@sentry/react-native";
import { startSentry } from "./start-sentry";

const PLANTED = {
  email: "asha.patil@example.com",
  phone: "+919812300001",
  token: "eyJhbGciOiJIUzI1NiJ9.c2lk.c2ln",
  id: "5f0c8a52-1111-4222-8333-444455556666",
  message: "my visa was refused",
};
const everything = Object.values(PLANTED).join("\n");

const reports = [];
const collector = createServer((incoming, outgoing) => {
  void text(incoming).then((body) => {
    reports.push(body);
    outgoing.end();
  });
});
let capture;

beforeAll(async () => {
  await once(collector.listen(0, "127.0.0.1"), "listening");
  // Jest's phone presets have no network, so this is the least of a fetch that reaches loopback.
  globalThis.fetch = async (url, { method, body }) => {
    const [response] = await once(request(url, { method, agent: false }).end(body), "response");
    return { status: response.resume().statusCode, headers: new Map() };
  };
  // As in a release build: development adds integrations that call the bundler.
  globalThis.__DEV__ = false;
  capture = startSentry(`http://key@127.0.0.1:${collector.address().port}/1`);
});
afterAll(() => Sentry.close());

test("a report holds the kind of error and where it arose, and nothing of the person", async () => {
  Sentry.setUser({ id: PLANTED.id, email: PLANTED.email });
  Sentry.setTag("phone", PLANTED.phone);
  Sentry.setContext("profile", PLANTED);
  Sentry.addBreadcrumb({ message: everything });
  const error = Object.assign(
    new RangeError(everything, { cause: new Error(everything) }),
    PLANTED,
  );
  error.stack += `\n    at onPress (https://apply.example.com/applications/${PLANTED.id}:1:2)`;
  capture(error, { extra: PLANTED });
  capture(PLANTED);
  capture(everything);
  await Sentry.flush();

  expect(reports).toHaveLength(3);
  expect(reports.join()).toMatch(
    /"type":"RangeError"[^\]]*"frames":\[{"filename":"app:[^}]*"lineno":\d+/,
  );
  for (const value of Object.values(PLANTED)) expect(reports.join()).not.toContain(value);
  expect(reports.join()).not.toMatch(/"user"|"breadcrumbs"/);
  expect(Sentry.getClient().getOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });
});

test("when Sentry cannot be reached, nothing is thrown or said", async () => {
  await once(collector.close(), "close");
  const said = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  capture(new Error("Unreachable"));
  await Sentry.flush();
  for (const spy of said) expect(spy).not.toHaveBeenCalled();
});
