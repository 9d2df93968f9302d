/** Whether a text answers a search, whatever the case and the order of the words. */
export function hasEveryWord(text: string, search: string): boolean {
  const haystack = text.toLowerCase();
  return search
    .toLowerCase()
    .split(/[\s,]+/)
    .every((word) => haystack.includes(word));
}
