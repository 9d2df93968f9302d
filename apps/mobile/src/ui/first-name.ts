/** The first word that is more than an initial, as in "K. S. Lakshmi". */
export function firstName(fullName: string): string {
  return fullName.split(/\s+/).find((word) => word.length > 1 && !word.endsWith(".")) ?? fullName;
}
