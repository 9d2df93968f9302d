import { formatPhone } from "./format-phone";

test.each([
  ["+919822140417", "+91 98221 40417"],
  ["+912023456789", "+91 20 2345 6789"],
  ["+910000000001", "+91 00000 00001"],
  ["1800 000 0000", "1800 000 0000"],
])("%s is shown as %s", (stored, shown) => {
  expect(formatPhone(stored)).toBe(shown);
});
