import { once } from "node:events";
import { open } from "node:fs/promises";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { deleteDocument, getDocumentFile } from "@overseas/domain/documents/endpoints";
import { parse } from "content-disposition";
import { addHours } from "date-fns";
import { afterEach, describe, expect, test, vi } from "vitest";
import { documentsOf, storedKeys, tryUpload, upload } from "../../testing/document-steps.ts";
import { sendEndlessUpload } from "../../testing/endless-upload.ts";
import { heicFile, pdfFile, photoFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";
import { keepUpload } from "./keep-upload.ts";
import { fileSweep } from "../../features.ts";
import { documents } from "../../features/documents/tables.ts";
import { markLoose } from "./loose-files.ts";
import { looseFiles } from "./tables.ts";

const server = await testServer({ LOG_LEVEL: "silent" });
const { platform } = server;
const keysOf = (student) => storedKeys(platform, student);
afterEach(() => vi.restoreAllMocks());

const MULTIPART = "multipart/form-data; boundary=edge";
const field = (name, value) =>
  `--edge\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
const filePart = (name = "file") =>
  `--edge\r\nContent-Disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n%PDF-1.7\r\n`;
const DETAILS = field("category", "visa") + field("type", "Loan letter");
const END = "--edge--\r\n";

function openPost(student, headers = {}) {
  const post = request(`${server.url}/api/documents`, {
    method: "POST",
    agent: false,
    headers: { authorization: `Bearer ${student.token}`, "content-type": MULTIPART, ...headers },
  });
  return post.on("error", () => {});
}

async function answerTo(post) {
  const [response] = await once(post, "response");
  return { status: response.statusCode, body: await json(response) };
}

describe("size and type", () => {
  test("10,485,760 bytes arrive whole, and one more is refused", async () => {
    const student = await server.student();
    const file = pdfFile(10_485_760);
    const { id, file_key } = await upload(student, {}, file);
    const { body } = await student.attempt(getDocumentFile, { params: { id } });
    expect(Buffer.from(await file.bytes()).equals(body)).toBe(true);

    for (const size of [10_485_761, 12_582_912]) {
      const { status, error } = await tryUpload(student, {}, pdfFile(size));
      expect([status, error.message]).toEqual([413, "That file is larger than 10 MB"]);
    }
    expect(await keysOf(student)).toEqual([file_key]);
  });

  test.each([
    ["as JPEG", "IMG_1.jpg", "image/jpeg"],
    ["with no type", "IMG_1", ""],
  ])("a HEIC labelled %s is taken as HEIC", async (_label, name, type) => {
    const document = await upload(await server.student(), {}, heicFile(name, type));
    expect(document).toMatchObject({ mime: "image/heic", name: "IMG_1.heic" });
  });

  test.each(["<html><script></script>", "MZ\x90\0", "GIF89a", ""])(
    "%j is refused though it is named and labelled as a PDF",
    async (content) => {
      const student = await server.student();
      const file = new File([content], "passport.pdf", { type: "application/pdf" });
      expect((await tryUpload(student, {}, file)).status).toBe(415);
      expect(await documentsOf(student)).toEqual([]);
      expect(await keysOf(student)).toEqual([]);
    },
  );
});

describe("the form", () => {
  test("fields may follow the file, and their line breaks count once", async () => {
    const form = filePart() + field("category", "visa") + field("type", "Loan\r\nletter") + END;
    const { body } = await answerTo(openPost(await server.student()).end(form));
    expect(body).toMatchObject({ type: "Loan\nletter", size_bytes: 8 });
  });

  test.each([
    ["no file", DETAILS + END],
    ["two files", DETAILS + filePart() + filePart() + END],
    ["a file under another name", DETAILS + filePart("scan") + END],
    ["no closing boundary", DETAILS + filePart()],
    ["a broken part header", `--edge\r\n no header\r\n\r\n${END}`],
    ["a huge field", DETAILS + field("note", "x".repeat(70_000)) + filePart() + END],
    ["a flood of fields", field("a", "b").repeat(500) + DETAILS + filePart() + END],
    ["nothing in it", ""],
    ["no boundary named", DETAILS + filePart() + END, "multipart/form-data"],
  ])("with %s is a 400", async (_fault, form, type = MULTIPART) => {
    const student = await server.student();
    const { status } = await answerTo(openPost(student, { "content-type": type }).end(form));
    expect(status).toBe(400);
    expect(await keysOf(student)).toEqual([]);
  });

  test("a body that announces a gigabyte is refused before it is sent", async () => {
    const post = openPost(await server.student(), { "content-length": 2 ** 30 });
    post.flushHeaders();
    expect((await answerTo(post)).status).toBe(413);
    post.destroy();
  });

  test.each([
    ["file", DETAILS + filePart()],
    ["field", field("type", "")],
    ["preamble", "x"],
  ])("an endless %s is cut off", async (_part, start) => {
    const student = await server.student();
    await expect(sendEndlessUpload(student, start)).rejects.toThrow(/EPIPE|ECONNRESET|Premature/);
    expect(await keysOf(student)).toEqual([]);
  });

  test("a connection lost in mid-file leaves nothing, and the next try arrives", async () => {
    const student = await server.student();
    const post = openPost(student);
    await new Promise((resolve) => post.write(DETAILS + filePart() + "x".repeat(4e6), resolve));
    post.destroy();
    const { file_key } = await upload(student);
    expect(await keysOf(student)).toEqual([file_key]);
  });
});

describe("downloads", () => {
  test("a file is an attachment that no cache keeps and no browser runs", async () => {
    const student = await server.student();
    const { id } = await upload(student, {}, pdfFile(2000, 'बैंक "2026"; x.html'));
    const { headers } = await student.attempt(getDocumentFile, { params: { id } });

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/pdf",
      "content-length": "2000",
      "cache-control": "private, no-store",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; sandbox",
    });
    expect(parse(headers.get("content-disposition"))).toMatchObject({
      type: "attachment",
      parameters: { filename: "बैंक 2026 ; x.html.pdf" },
    });
  });

  test.each([
    ["Bank%20statement%20%E0%A4%A8.pdf", "Bank statement न.pdf"],
    ["72% marks.pdf", "72% marks.pdf"],
  ])("the name %j, as phones and browsers send it, is %j", async (sent, name) => {
    expect(await upload(await server.student(), {}, pdfFile(100, sent))).toMatchObject({ name });
  });
});

describe("a temporary folder that takes nothing gives a 503, and the same upload arrives later", () => {
  async function expectDeferred(mend) {
    const student = await server.student();
    const { status, error } = await tryUpload(student, {}, pdfFile(9_000_000));
    expect([status, error.code]).toEqual([503, "files_unavailable"]);
    mend();
    const { file_key } = await upload(student, {}, pdfFile(9_000_000));
    expect(await keysOf(student)).toEqual([file_key]);
  }

  test("when it fills in mid-file", async () => {
    await using handle = await open(import.meta.filename);
    const full = Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
    const append = vi.spyOn(Object.getPrototypeOf(handle), "appendFile");
    append.mockResolvedValueOnce().mockRejectedValue(full);
    await expectDeferred(() => append.mockRestore());
  });

  test("when no file can be made in it", async () => {
    vi.stubEnv("TMPDIR", import.meta.filename);
    await expectDeferred(() => vi.unstubAllEnvs());
  });
});

describe("a failing store", () => {
  const sweepInTwoHours = () => {
    server.setClock(addHours(new Date(), 2));
    return fileSweep.run(platform);
  };

  test("gives a 503 and no row, and what it did store is swept up", async () => {
    const student = await server.student();
    const put = platform.files.put.bind(platform.files);
    vi.spyOn(platform.files, "put")
      .mockImplementationOnce(put)
      .mockRejectedValue(new Error("Full"));
    expect((await tryUpload(student, {}, await photoFile())).status).toBe(503);
    expect(await documentsOf(student)).toEqual([]);

    await fileSweep.run(platform);
    expect(await keysOf(student), "an upload may still be under way").toHaveLength(1);
    await sweepInTwoHours();
    expect(await keysOf(student)).toEqual([]);
  });

  test("does not fail a deletion, whose file is swept up later", async () => {
    const student = await server.student();
    const params = { id: (await upload(student)).id };
    vi.spyOn(platform.files, "get").mockRejectedValueOnce(new Error("Down"));
    expect((await student.attempt(getDocumentFile, { params })).status).toBe(503);

    vi.spyOn(platform.files, "delete").mockRejectedValueOnce(new Error("Down"));
    await student.call(deleteDocument, { params });
    expect(await keysOf(student)).toHaveLength(1);
    await sweepInTwoHours();
    expect(await keysOf(student)).toEqual([]);
  });

  test("a file whose row may or may not have been committed waits for the sweep", async () => {
    const student = await server.student();
    const read = () => Readable.from(Buffer.from("%PDF-"));
    const file = { name: "a.pdf", mime: "application/pdf", size_bytes: 5, read };
    const lost = () => Promise.reject(new Error("Connection lost"));
    await expect(
      keepUpload(platform, { studentId: student.id, column: documents.file_key }, file, lost),
    ).rejects.toThrow("Connection lost");
    expect(await keysOf(student)).toHaveLength(1);
    await sweepInTwoHours();
    expect(await keysOf(student)).toEqual([]);
  });

  test("the sweep spares a file that a row names, and one that the database never heard of", async () => {
    const student = await server.student();
    const { file_key } = await upload(student);
    await markLoose(platform.db, file_key, new Date());
    const restored = `${student.id}/restored`;
    await platform.files.put(restored, () => Readable.from(Buffer.from("x")), 1);

    await sweepInTwoHours();
    expect(await keysOf(student)).toEqual([file_key, restored]);
    expect(await platform.db.$count(looseFiles)).toBe(0);
  });
});
