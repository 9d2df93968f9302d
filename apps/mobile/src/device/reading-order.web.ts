/**
 * A recycling list moves its rows by position, while a screen reader and the Tab key
 * follow the page's order. This sorts the elements, around the focused one so that it stays focused.
 */
export function putRowsInReadingOrder(list: { getScrollableNode: () => unknown }): void {
  const scroller = list.getScrollableNode() as HTMLElement | null;
  const parent = scroller?.querySelector(
    '[style*="position: absolute"][style*="flex-direction: column"]',
  )?.parentElement;
  if (!parent) return;
  const rows = [...parent.children] as HTMLElement[];
  const sorted = rows.toSorted((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((row, index) => row === rows[index])) return;
  const fixed = Math.max(
    0,
    sorted.findIndex((row) => row.contains(document.activeElement)),
  );
  parent.prepend(...sorted.slice(0, fixed));
  parent.append(...sorted.slice(fixed + 1));
}
