import { review, upload } from "@overseas/api/testing/document-steps";
import { moveApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import { searchShortlist } from "@overseas/domain/shortlist/endpoints";
import { expect } from "@playwright/test";
import { SMALL_PHONE } from "../harness/browser-options.ts";
import { enlargeText } from "../harness/large-text.ts";
import { test } from "../harness/test.ts";
import { say } from "../harness/thread-page.ts";
import { GRADUATE } from "./qualified-pair.ts";

const HINDI = "आपका प्रस्ताव आ गया है। कृपया अंतिम वर्ष की अंकतालिका इसी सप्ताह भेजें।";

/** A student with long words, and another script, on every screen. */
async function wordyStudent(people) {
  const counsellor = await people.counsellor();
  const student = await people.student(counsellor, "Venkatanarasimharajuvaripeta श्रीनिवासन Iyer");
  await student.call(saveQualification, { body: { ...GRADUATE, grade_pct: 58, english_score: 6 } });
  await student.call(searchShortlist, {
    body: { destination: "uk", target_level: "PG", field: "CS", budget: 20_000 },
  });
  const { items } = await student.call(listInstitutes, { query: { q: "Glenrowan" } });
  const { id } = await student.call(startApplication, {
    body: {
      institute_id: items[0].id,
      course: "MSc Electroencephalographic Signal Processing with a Placement Year",
      intake: "September 2027",
    },
  });
  await counsellor.call(moveApplication, {
    params: { id },
    body: { from_status: "draft", to_status: "submitted", note: HINDI },
  });
  await review(
    counsellor,
    await upload(student, { category: "identity", type: "passport" }),
    HINDI,
  );
  await say(counsellor, student, HINDI, `https://example.com/${"long".repeat(20)}`);
  return { student, id };
}

/** Words and controls that cross the window's edge or are cut off, and ordinary words split in two. */
function findMisfits() {
  const misfits = [];
  const front = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  for (const element of front.querySelectorAll("[dir=auto], button, a, input, select")) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    const { left, right, width } = element.getBoundingClientRect();
    for (let box = element.parentElement; box && width > 1; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      // Carousels and lines of chips scroll sideways by design.
      if (overflowX === "auto" && overflowY === "hidden") break;
      const edges = box.getBoundingClientRect();
      if (overflowX !== "visible" && (left < edges.left - 1 || right > edges.right + 1)) {
        misfits.push(`cut off: ${element.textContent || element.ariaLabel}`);
        break;
      }
    }
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE || /@|:\/\//.test(node.data)) continue;
      for (const { 0: word, index } of node.data.matchAll(/\b[a-z]{2,12}\b/gi)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) misfits.push(`split: ${word}`);
      }
    }
  }
  return misfits;
}

for (const textSize of ["100%", "200%"]) {
  test(`no student screen overflows sideways at 320 wide, with text at ${textSize}`, async ({
    people,
    open,
  }) => {
    test.slow();
    const { student, id } = await wordyStudent(people);
    const page = await open(student, "/api/health", SMALL_PHONE);
    if (textSize === "200%") await enlargeText(page);

    async function expectFit(name, landmark) {
      await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
      expect.soft(await page.evaluate(findMisfits), name).toEqual([]);
    }

    // A path, words that show once it has loaded, and a button with words from what it opens.
    const screens = [
      ["/home", "Rejected"],
      ["/applications", "Submitted", "Start an application", "Aldermoor"],
      [`/applications/${id}`, "Related documents"],
      ["/documents", "Marksheets", /^Re-upload/, "Photo library"],
      ["/messages", HINDI, /^Search/, "Search messages"],
      ["/more", "Call toll-free"],
      ["/destinations", "United Kingdom"],
      ["/destinations/uk", "Popular courses"],
      ["/destinations/compare", "Choose two destinations"],
      ["/qualifications", "Your studies"],
      ["/eligibility", "First year", "Try other scores", "Nothing here is saved"],
      ["/shortlist", /Match \d+/, /^Start an application/, "Start the draft"],
      ["/visits", /slots? free/, /slots? free/, "Times are local"],
      ["/test-prep", /seats? left/],
      ["/branches", "Your branch"],
      ["/profile", "Notifications", "Delete account", "cannot be undone"],
    ];
    for (const [path, landmark, opener, openedLandmark] of screens) {
      await page.goto(path);
      await expectFit(path, landmark);
      if (!opener) continue;
      await page.getByRole("button", { name: opener }).first().click();
      await expectFit(`${path}, after ${opener}`, openedLandmark);
    }
  });
}
