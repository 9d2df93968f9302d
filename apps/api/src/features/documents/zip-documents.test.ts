import { updateProfile } from "@overseas/domain/accounts/endpoints";
import {
  downloadDocuments,
  retractDocument,
  settleRejection,
} from "@overseas/domain/documents/endpoints";
import exifr from "exifr";
import { unzipSync } from "fflate";
import { afterEach, expect, test, vi } from "vitest";
import { review, upload } from "../../testing/document-steps.ts";
import { locatedPicture, pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer({ LOG_LEVEL: "silent" });
afterEach(() => vi.restoreAllMocks());

async function pair(full_name = "Asha Patil") {
  const { student, counsellor } = await server.pair();
  await student.call(updateProfile, { body: { full_name } });
  const download = () => counsellor.attempt(downloadDocuments, { params: { id: student.id } });
  return { student, counsellor, download, unzip: async () => unzipSync((await download()).body) };
}

test("it holds each paper's usable version, named by student and type", async () => {
  const { student, counsellor, download, unzip } = await pair();
  const reviewed = async (body, reason, file) =>
    review(counsellor, await upload(student, body, file), reason);
  expect(await unzip()).toEqual({});

  const passport = await reviewed({}, undefined, pdfFile(3000));
  await reviewed({ replaces_id: passport.id }, "Too blurred");
  await reviewed({ type: "transcripts" }, "Too blurred");
  for (const [type, settled_as] of [
    ["financial_evidence", "completed"],
    ["tb_test", "not_needed"],
  ]) {
    const { id } = await reviewed({ type }, "A page is missing");
    await counsellor.call(settleRejection, { params: { id }, body: { settled_as } });
  }
  await reviewed({ type: "financial_evidence" });
  const { id } = await upload(counsellor, { student_id: student.id, type: "offer_letter" });
  await counsellor.call(retractDocument, { params: { id } });
  await upload(student, { type: "photo" }, new File([await locatedPicture("jpeg")], "me"));

  const files = await unzip();
  expect(Object.keys(files)).toEqual([
    "Asha Patil - Passport.pdf",
    "Asha Patil - Financial evidence.pdf",
    "Asha Patil - Financial evidence 2.pdf",
    "Asha Patil - Photo (unchecked).jpg",
  ]);
  expect(files["Asha Patil - Passport.pdf"]).toEqual(await pdfFile(3000).bytes());
  expect(await exifr.gps(files["Asha Patil - Photo (unchecked).jpg"])).toBeUndefined();
  expect((await download()).headers.get("content-disposition")).toContain(
    "Asha Patil - Documents.zip",
  );
});

test("a verified version stays in it until the newer one is verified", async () => {
  const { student, counsellor, unzip } = await pair();
  const first = await review(counsellor, await upload(student));
  const second = await upload(student, { replaces_id: first.id }, pdfFile(3000));
  expect(await unzip()).toEqual({
    "Asha Patil - Passport.pdf": await pdfFile().bytes(),
    "Asha Patil - Passport 2 (unchecked).pdf": await pdfFile(3000).bytes(),
  });
  await review(counsellor, second);
  expect(await unzip()).toEqual({ "Asha Patil - Passport.pdf": await pdfFile(3000).bytes() });
});

test("no name holds a path, repeats another or outgrows a file system", async () => {
  const { student, unzip } = await pair(`../${"आशा ".repeat(20)}`);
  const types = [
    "../../etc/passwd",
    String.raw`C:\Windows\a`,
    "..",
    "Loan",
    "LOAN",
    "Loan 2",
    "क".repeat(100),
  ];
  for (const type of types) await upload(student, { type });
  const names = Object.keys(await unzip());
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(types.length);
  for (const name of names) {
    expect(name).toMatch(/^आशा [^/\\:]+\.pdf$/);
    expect(name).not.toContain("..");
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  }
});

test("a store that is down gives a 503, and one that fails midway gives no whole ZIP", async () => {
  const { student, download, unzip } = await pair();
  await upload(student);
  const { file_key } = await upload(student);
  const { files } = server.platform;
  const get = files.get.bind(files);
  const failing = vi.spyOn(files, "get").mockRejectedValue(new Error("Down"));
  expect((await download()).status).toBe(503);
  failing.mockImplementation((key) =>
    key === file_key ? Promise.reject(new Error("Down")) : get(key),
  );
  await expect(unzip()).rejects.toThrow(/terminated|fetch failed/);
});
