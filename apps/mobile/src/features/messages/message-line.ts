import { t } from "@lingui/core/macro";

/** A message in one line, for a quote or a preview: its words, or else what its file is. */
export function messageLine(body: string, fileName: string | null | undefined): string {
  const words = body.replaceAll(/\s+/g, " ").trim();
  if (!fileName) return words;
  // A file's name is given the ending of its real type when it is chosen.
  const kind = /\.pdf$/i.test(fileName) ? t`PDF` : t`Photo`;
  return `${kind} · ${words || fileName.replace(/\.\w+$/, "")}`;
}
