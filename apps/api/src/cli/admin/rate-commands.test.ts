import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { afterEach, expect, test } from "vitest";
import { exchangeRates } from "../../features/destinations/tables.ts";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn } from "./testing/run-command.ts";

const server = await testServer();
const overseas = commandsOn(server.platform);
const student = await server.student();
const served = async () => (await student.call(listDestinations)).rates;
const builtIn = await served();

afterEach(() => server.platform.db.delete(exchangeRates));

test("new rates are served under their date, and open apps are told", async () => {
  expect(builtIn).toMatchObject({ currency: "INR", on: "2026-09-29", per_unit: { GBP: 127.2 } });
  const socket = await student.listen();
  const pairs = Object.entries(builtIn.per_unit).map(
    ([code, rupees]) => `${code}=${Math.ceil(rupees)}`,
  );
  await overseas("rates", "set", ...pairs, "--on", "2026-12-01");
  expect(await served()).toMatchObject({ on: "2026-12-01", per_unit: { GBP: 128, SEK: 10 } });
  await expect.poll(() => socket.events[0]?.topics).toContain("destinations");
  socket.close();
});

test("one new rate does not make the others look fresh", async () => {
  const { out } = await overseas("rates", "set", "gbp=130", "CHF=118.5");
  expect(out).toContain("by the oldest, 2026-09-29");
  expect(await served()).toEqual({
    ...builtIn,
    per_unit: { ...builtIn.per_unit, GBP: 130, CHF: 118.5 },
  });
  await overseas("rates", "reset", "GBP", "CHF");
  expect(await served()).toEqual(builtIn);
});

test.each([
  [["GBP"], "as in GBP=127.2"],
  [["GBP=-3"], "as in GBP=127.2"],
  [["GPB=127"], "GPB is not the code"],
  [["GBP=0.0079"], "rupees for one GBP"],
  [["USD=98"], "Give USD once"],
  [["--on", "2099-01-01"], "no later than today"],
])("%j is refused, and sets nothing", async (rest, advice) => {
  const { err, failed } = await overseas("rates", "set", "USD=97", ...rest);
  expect([failed, err]).toEqual([true, expect.stringContaining(advice)]);
  expect(await served()).toEqual(builtIn);
});
