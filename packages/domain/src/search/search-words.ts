/**
 * What a search passes over, as a character class that JavaScript and PostgreSQL both read:
 * punctuation, the accents of Latin letters, and the invisible marks that come with pasted text.
 * The vowel signs of Indian scripts lie in other blocks, and so count.
 */
export const IGNORED_IN_SEARCH =
  "[!-/:-@\\u005b-\\u0060{-~\\u00a1\\u00ab\\u00ad\\u00b7\\u00bb\\u00bf\\u02b9-\\u02bf\\u0300-\\u036f" +
  "\\u061c\\u0964\\u0965\\u200b-\\u2027\\u202a-\\u206f\\ufe0e\\ufe0f\\ufeff]";

/** Letters that Unicode does not split from their accent, and how people type them. */
export const PLAIN_SPELLINGS = Object.entries({
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
});

const IGNORED = new RegExp(IGNORED_IN_SEARCH, "g");
/** Apostrophes and dots stay inside a word, and so does the comma of "20,500". */
const BETWEEN_WORDS = /[\s/;:&@()\u2010-\u2015-]|,(?!\d)|(?<!\d),/;

/** Text as a search sees it. */
export function foldForSearch(text: string): string {
  return PLAIN_SPELLINGS.reduce(
    (folded, [letter, plain]) => folded.replaceAll(letter, plain),
    text.normalize("NFKD").toLowerCase(),
  ).replaceAll(IGNORED, "");
}

/** The words that a folded text must all hold. A blank search has none, and so finds everything. */
export function searchWords(typed: string): string[] {
  const words = typed.normalize("NFKD").split(BETWEEN_WORDS).map(foldForSearch).filter(Boolean);
  // No folded text holds a dot, so punctuation alone finds nothing.
  return words.length === 0 && typed.trim() ? ["."] : words;
}

/** The one rule of every search: each word is found, in any order, however it was accented or punctuated. */
export function matchesSearch(text: string, typed: string): boolean {
  const folded = foldForSearch(text);
  return searchWords(typed).every((word) => folded.includes(word));
}
