import type { Message } from "@overseas/domain/messages/message";

const WORDS_BEFORE = 4;
const EXCERPT_LENGTH = 90;

type Searched = Pick<Message, "body" | "attachment">;

function wordsOf(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function textOf({ body, attachment }: Searched): string {
  return `${body} ${attachment?.name ?? ""}`;
}

/** The server's rule, for searching what the device holds while offline. */
export function matches(message: Searched, query: string): boolean {
  const text = textOf(message).toLowerCase();
  return wordsOf(query.toLowerCase()).every((word) => text.includes(word));
}

/** One line of a message, starting a few words before the first match. */
export function excerptOf(message: Searched, query: string): string {
  const [sought = ""] = wordsOf(query.toLowerCase());
  const words = wordsOf(textOf(message));
  const found = words.findIndex((word) => word.toLowerCase().includes(sought));
  const isShort = words.join(" ").length <= EXCERPT_LENGTH;
  const first = isShort ? 0 : Math.max(0, found - WORDS_BEFORE);
  const letters = Array.from(words.slice(first).join(" "));
  const line = letters.slice(0, EXCERPT_LENGTH).join("");
  return `${first > 0 ? "…" : ""}${line}${letters.length > EXCERPT_LENGTH ? "…" : ""}`;
}
