import type { Message } from "@overseas/domain/messages/message";
import { foldForSearch, matchesSearch, searchWords } from "@overseas/domain/search/search-words";

const WORDS_BEFORE = 4;
const EXCERPT_LENGTH = 90;

type Searched = Pick<Message, "body" | "attachment">;

function textOf({ body, attachment }: Searched): string {
  return `${body} ${attachment?.name ?? ""}`;
}

/** For searching what the device holds while offline. */
export function matches(message: Searched, query: string): boolean {
  return matchesSearch(textOf(message), query);
}

/** Whether one word of a message is among those that were looked for. */
export function isHit(word: string, query: string): boolean {
  const folded = foldForSearch(word);
  return searchWords(query).some((sought) => folded.includes(sought));
}

/** One line of a message, starting a few words before the first match. */
export function excerptOf(message: Searched, query: string): string {
  const words = textOf(message).split(/\s+/).filter(Boolean);
  const found = words.findIndex((word) => isHit(word, query));
  const isShort = words.join(" ").length <= EXCERPT_LENGTH;
  const first = isShort ? 0 : Math.max(0, found - WORDS_BEFORE);
  const letters = Array.from(words.slice(first).join(" "));
  const line = letters.slice(0, EXCERPT_LENGTH).join("");
  return `${first > 0 ? "…" : ""}${line}${letters.length > EXCERPT_LENGTH ? "…" : ""}`;
}
