import { expect, test } from "vitest";
import { requiredText } from "./fields.ts";

const course = requiredText(20, "Enter the course");

test.each(["", " \n", "\u200b", " \u2060\u200d ", "\u3164"])(
  "required text that would draw nothing is asked for: %j",
  (text) => {
    const { error } = course.safeParse(text);
    expect(error.issues.map(({ message }) => message)).toEqual(["Enter the course"]);
  },
);

test("a joiner that shapes a script is kept", () => {
  expect(course.parse(" അവന്\u200d ")).toBe("അവന്\u200d");
});
