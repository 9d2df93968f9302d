import type { Line } from "./sheets/sheet.ts";

/** Headings on two rows, as "Fee" is above "Home" and "International", made one. */
function stacked(upper: Line, lower: Line): Line[] {
  const spansColumns = [...lower.cells.keys()].some((position) => !upper.cells.has(position));
  const spansRows = [...upper.cells.keys()].some((position) => !lower.cells.has(position));
  if (lower.number !== upper.number + 1 || !spansColumns || !spansRows) return [];
  const cells = new Map(upper.cells);
  let above = "";
  for (const [position, cell] of lower.cells) {
    above = String(upper.cells.get(position) ?? above);
    cells.set(position, `${above} ${cell}`.trim());
  }
  return [{ number: lower.number, cells: new Map([...cells].sort(([a], [b]) => a - b)) }];
}

/** The first of the lines that names the most columns, by `rate`'s count. */
export function findHeader(
  lines: Line[],
  rate: (line: Line) => number,
): { header: Line; rating: number } {
  const candidates = lines
    .flatMap((line, index) => {
      const next = lines[index + 1];
      return next ? [...stacked(line, next), line] : [line];
    })
    .map((header) => ({ header, rating: rate(header) }));
  // Where no heading is known, the widest line is still the likeliest, to be listed in the error.
  const widest = lines.reduce((a, b) => (b.cells.size > a.cells.size ? b : a), {
    number: 1,
    cells: new Map(),
  });
  return candidates.reduce((a, b) => (b.rating > a.rating ? b : a), { header: widest, rating: 0 });
}
