import { closenessTo } from "@overseas/domain/shortlist/fields-of-study";
import { expect, test } from "vitest";
import { levelsOfCourse, readLevels, skipForLevel } from "./levels.ts";
import { subjectsOf } from "./subjects.ts";

test.each([
  ["BA/BSc (Hons) Geography (Top-up)", ["Geography"], ["UG"]],
  ["B.Sc. Biology with Foundation Year", ["Biology"], ["UG"]],
  ["Bachelor of Engineering (Honours) (Civil)", ["Engineering", "Civil"], ["UG"]],
  ["Bachelor of Arts / Bachelor of Laws", ["Arts", "Laws"], ["UG"]],
  ["Master of Science in Data Science", ["Data Science"], ["PG"]],
  ["Creative Writing, MFA", ["Creative Writing"], ["PG"]],
  ["MBA Global", ["Business Administration"], ["PG"]],
  ["LLM International Trade", ["Law", "International Trade"], ["PG"]],
  ["Post-Graduate Diploma in Business", ["Business"], ["PG"]],
  ["Advanced Diploma of Leadership and Management", ["Leadership and Management"], ["diploma"]],
  ["Primary Education", ["Primary Education"], []],
])("%s teaches %j at %j", (name, subjects, levels) => {
  expect([subjectsOf(name), levelsOfCourse([], name)]).toEqual([subjects, levels]);
  expect(skipForLevel("", name)).toBeUndefined();
});

test("the shortlist finds a course's subject once its award is gone", () => {
  expect(subjectsOf("PGCert Business").map(closenessTo("Management"))).toEqual(["same"]);
});

test.each([
  ["Postgraduate Certificate/Diploma", ["PG"]],
  ["Graduate Diploma", ["PG"]],
  ["PgDip", ["PG"]],
  ["Undergraduate Diploma", ["diploma"]],
  ["Bachelor's, Master's and Ph.D.", ["UG", "PG"]],
  ["Under Graduate | Post Graduate | Foundation", ["UG", "PG"]],
])("the level %s is %j", (cell, levels) => {
  expect(readLevels(cell)).toEqual(levels);
});

test("a level's cell decides what a doctor's degree is", () => {
  expect(skipForLevel("Masters Degree (Extended)", "Doctor of Medicine")).toBeUndefined();
  expect(skipForLevel("", "Doctor of Education")).toEqual({ reason: "for doctorates" });
});
