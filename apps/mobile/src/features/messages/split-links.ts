const ADDRESS = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"]*/giu;
const CLOSING_MARKS = ".,;:!?'’”।]*";

interface TextPart {
  text: string;
  /** Always http or https. */
  url?: string;
}

/** Leaves out the punctuation of the sentence around an address, but not a bracket that it opened. */
function withoutTrail(address: string): string {
  let unopened = address.split(")").length - address.split("(").length;
  let end = address.length;
  for (; ; end--) {
    const last = address.charAt(end - 1);
    if (!CLOSING_MARKS.includes(last) && !(last === ")" && unopened-- > 0)) break;
  }
  return address.slice(0, end);
}

/** Cuts a message into plain text and web addresses, losing no character. */
export function splitLinks(body: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: match, index } of body.matchAll(ADDRESS)) {
    const text = withoutTrail(match);
    const url = /^www\./i.test(text) ? `https://${text}` : text;
    parts.push({ text: body.slice(done, index) }, { text, url });
    done = index + text.length;
  }
  return [...parts, { text: body.slice(done) }].filter(({ text }) => text !== "");
}
