import { mkdtempDisposable, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { topOf } from "./sheet.ts";
import { openWorkbook } from "./workbook.ts";

function workbook(rows, others = {}) {
  const files = {
    "xl/workbook.xml": '<workbook><sheets><sheet name="A &amp; B" r:id="r1"/></sheets></workbook>',
    "xl/_rels/workbook.xml.rels":
      '<Relationships><Relationship Id="r1" Target="/xl/one.xml"/></Relationships>',
    ...others,
    "xl/one.xml": `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
  const packed = Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(packed)));
}

/** Changes what the archive's directory says of its last file. */
function stating(size, bytes) {
  bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\u0001\u0002") + 24);
  return bytes;
}

async function linesIn(bytes) {
  await using folder = await mkdtempDisposable(join(tmpdir(), "overseas-workbook-"));
  const path = join(folder.path, "list.xlsx");
  await writeFile(path, bytes);
  const [sheet] = await openWorkbook(path);
  return (await topOf(sheet.lines())).map(({ number, cells }) => [
    number,
    Object.fromEntries(cells),
  ]);
}

test("reads each kind of cell as the spreadsheet shows it", async () => {
  const cells = [
    '<c t="s"><v>1</v></c>',
    '<x:c t="inlineStr"><x:is><x:t>Art &amp;_x000D_Design</x:t></x:is></x:c>',
    '<c s="2"><f>9000*2</f><v>18000</v></c>',
    '<c s="1"><v>46266</v></c>',
    '<c t="e"><v>#REF!</v></c>',
    '<c t="b"><v>1</v></c>',
    '<c t="str"><f>A1</f><v>007</v></c>',
  ];
  const bytes = workbook(`<row><c s="1"/></row><row>${cells.join("")}</row>`, {
    "xl/sharedStrings.xml":
      "<sst><si><t/></si><si><r><t>Grü</t></r><r><t>nau</t></r><rPh><t>x</t></rPh></si></sst>",
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="d mmm"/>
      <numFmt numFmtId="165" formatCode="[$AUD] #,##0"/></numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
  });
  expect(await linesIn(bytes)).toEqual([
    [2, { 0: "Grünau", 1: "Art &\nDesign", 2: 18_000, 3: "2026-09-01", 5: "true", 6: "007" }],
  ]);
});

test("a cell in the last row and column is one cell", async () => {
  const bytes = workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
  expect(await linesIn(bytes)).toEqual([[1_048_576, { 16_383: 1 }]]);
});

test("a workbook that unpacks to too much is refused before it is unpacked", async () => {
  await expect(linesIn(stating(121e6, workbook("")))).rejects.toThrow("over 120 MB unpacked");
});

test("a workbook that understates its size is refused", async () => {
  const bytes = stating(100, workbook("<row/>".repeat(1e5)));
  await expect(linesIn(bytes)).rejects.toThrow("The workbook cannot be read");
});
