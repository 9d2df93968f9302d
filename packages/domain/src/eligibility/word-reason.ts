import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import {
  CONCORDANCE_DATES,
  isToeflBand,
  LOWEST_CONCORDED_BAND,
  toeflOutOf120,
} from "./concordance.ts";
import type { EnglishScore } from "./concordance.ts";
import type { Caution, Reason } from "./reason.ts";
import { formatScore } from "./score-scale.ts";
import { hundredths } from "./typed-number.ts";

function counted(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

function named({ test, score }: EnglishScore): string {
  return `${test} ${formatScore(test, score)}`;
}

/** The student's score, with each step of its conversion. */
function describeEnglish(english: EnglishScore, band: number | null): string {
  const { test, score } = english;
  if (test === "IELTS") return `you have ${formatScore(test, score)}`;
  const ielts =
    band === null
      ? `less than IELTS ${LOWEST_CONCORDED_BAND.toFixed(1)}`
      : `IELTS ${band.toFixed(1)}`;
  const table = CONCORDANCE_DATES[test];
  return isToeflBand(english)
    ? `your ${named(english)} on the 1-6 scale is at least ${toeflOutOf120(score)} out of 120, which gives an estimate of ${ielts} (${table})`
    : `your ${named(english)}${test === "TOEFL" ? " out of 120" : ""} converts to ${ielts} (${table})`;
}

export function wordReason(reason: Reason): string {
  switch (reason.code) {
    case "grade_meets":
      return `Grade meets ${reason.minimum}%: you have ${reason.grade}%`;
    case "grade_below": {
      const shortfall = (hundredths(reason.minimum) - hundredths(reason.grade)) / 100;
      return `Grade below ${reason.minimum}%: you have ${reason.grade}%, ${counted(shortfall, "point")} short`;
    }
    case "english_meets":
    case "english_below": {
      const standing = reason.code === "english_meets" ? "meets" : "below";
      return `IELTS ${standing} ${reason.minimum.toFixed(1)}: ${describeEnglish(reason, reason.band)}`;
    }
    case "no_english_test":
      return `No English test yet: you need IELTS ${reason.minimum.toFixed(1)} or its equivalent`;
    case "gap_within":
    case "gap_over": {
      const standing = reason.code === "gap_within" ? "within" : "over";
      return `Study gap ${standing} ${reason.limit} years: you have ${counted(reason.years, "year")}`;
    }
    case "country_meets":
    case "country_below": {
      const { code, country, minimum, level, grade, also } = reason;
      const standing = `your ${grade}% ${code === "country_meets" ? "meets" : "is below"} that`;
      const besides = also ? `. It also asks for ${also}` : "";
      return `${country} asks for ${minimum}% for ${level}: ${standing}${besides}`;
    }
  }
}

/** What was met, cut to a few words. Undefined for a reason that is not worth a place in one line. */
function wordMet(reason: Reason): string | undefined {
  if (reason.code === "grade_meets") return `${reason.grade}% meets ${reason.minimum}%`;
  if (reason.code === "country_below") return `${reason.country} asks for ${reason.minimum}%`;
  if (reason.code !== "english_meets") return undefined;
  const asked = `${reason.test === "IELTS" ? "" : "IELTS "}${reason.minimum.toFixed(1)}`;
  return `${named(reason)} meets ${asked}${isToeflBand(reason) ? ", by estimate" : ""}`;
}

/** A shortfall, cut to a few words. Undefined for any other reason. */
function wordUnmet(reason: Reason): string | undefined {
  if (reason.code === "grade_below") return `Grade below ${reason.minimum}%`;
  if (reason.code === "english_below") return `IELTS below ${reason.minimum.toFixed(1)}`;
  if (reason.code === "gap_over") return `Study gap over ${reason.limit} years`;
  return reason.code === "no_english_test" ? "No English test yet" : undefined;
}

/** The line of reasons to keep in view: what was met, a single shortfall whole, or several in brief. */
export function summariseReasons(reasons: Reason[]): string {
  const unmet = reasons.filter(wordUnmet);
  if (unmet.length === 0) return reasons.flatMap((reason) => wordMet(reason) ?? []).join(" · ");
  return unmet.map(unmet.length === 1 ? wordReason : wordUnmet).join(" · ");
}

/** A caution as a sentence, and as a few words for a list. */
export function wordCaution(caution: Caution): { text: string; brief: string } {
  switch (caution.code) {
    case "test_expiry": {
      const { test, lapses_on, intake } = caution;
      const day = format(parseISO(lapses_on), "d MMM yyyy");
      if (!intake) {
        return {
          brief: `${test} has lapsed`,
          text: `Your ${test} score lapsed on ${day}, two years after the test. Plan to take it again`,
        };
      }
      return {
        brief: `${test} lapses too soon`,
        text: `Your ${test} score lapses on ${day}, before the ${format(parseISO(intake), "MMMM yyyy")} intake. Plan to take it again`,
      };
    }
    case "low_section": {
      const estimate = caution.test === "IELTS" ? "" : ", by our estimate";
      return {
        brief: "A low section",
        text: `Your lowest section, ${named(caution)}, is below the IELTS ${caution.asked_band.toFixed(1)} typically asked in each${estimate}`,
      };
    }
    case "backlogs": {
      const backlogs = counted(caution.count, "backlog");
      return {
        brief: backlogs,
        text: `You have ${backlogs}, and institutes typically accept up to ${caution.limit}. All must be cleared before the course starts`,
      };
    }
    case "higher_score": {
      const asked = named({ test: caution.test, score: caution.asked });
      return {
        brief: `${asked} is typical`,
        text: `Institutes there typically ask for ${asked} in place of IELTS ${caution.band.toFixed(1)}: you have ${formatScore(caution.test, caution.score)}`,
      };
    }
  }
}
