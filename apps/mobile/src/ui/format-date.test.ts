import { formatDate, formatElapsed, formatMoment, formatWeekday } from "./format-date";

const now = new Date(2027, 0, 6, 10, 0);
const at = (...parts) => new Date(...parts).toISOString();

test("moments are named by the nearest words", () => {
  expect(formatMoment(at(2027, 0, 6, 9, 42), now)).toBe("Today, 09:42");
  expect(formatMoment(at(2027, 0, 5, 23, 59), now)).toBe("Yesterday, 23:59");
  expect(formatMoment(at(2027, 0, 2, 18, 4), now)).toBe("2\u00A0Jan, 18:04");
  expect(formatMoment(at(2026, 11, 2, 18, 4), now)).toBe("2\u00A0Dec 2026, 18:04");
});

test("a calendar date is shown as written", () => {
  expect(formatWeekday("2027-01-12", now)).toBe("Tue 12\u00A0Jan");
  expect(formatDate("2028-01-01", now)).toBe("1\u00A0Jan 2028");
});

test("a wait is counted in its largest unit, and a fast clock never makes it negative", () => {
  const waits = [-5, 20, 60, 300, 1440, 2880].map((minutes) =>
    formatElapsed(new Date(now.getTime() - minutes * 60_000).toISOString(), now),
  );
  expect(waits).toEqual(["1 min", "20 min", "1 hour", "5 hours", "1 day", "2 days"]);
});

test("plurals work where the engine has no plural rules, as Hermes has none", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      require("./activate-english");
      expect(require("./format-date").formatElapsed(at(2027, 0, 5, 10, 0), now)).toBe("1 day");
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
