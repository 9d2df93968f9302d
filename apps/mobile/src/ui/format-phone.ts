/**
 * The first that fits. Only the server judges numbers: a phone library here, just to
 * place spaces, would add 0.3 MB to each phone's bundle.
 */
const GROUPINGS = [
  // India: landlines of the eight largest cities, other landlines, and mobiles.
  /^(\+91)(11|2[02]|33|4[04]|79(?=[124-6])|80(?=[2-4]))(\d{4})(\d{4})$/,
  /^(\+91)([1-5]\d\d)(\d{3})(\d{4})$/,
  /^(\+91)(\d{5})(\d{5})$/,
  // British and Australian mobiles.
  /^(\+44)(7\d{3})(\d{6})$/,
  /^(\+61)(4\d\d)(\d{3})(\d{3})$/,
  // Any other, after its calling code of one, two or three digits.
  /^(\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))(\d{2,})?(\d{3,4})(\d{4})$/,
];

/** A stored number in groups that are easy to read: "+91 98221 40417". Any other text stays as it is. */
export function formatPhone(phone: string): string {
  const groups = GROUPINGS.map((grouping) => grouping.exec(phone)).find(Boolean);
  return groups?.slice(1).filter(Boolean).join(" ") ?? phone;
}
