import { splitLinks } from "./split-links";

test.each([
  ["See https://example.com/a?b=1&c=2.", ["https://example.com/a?b=1&c=2"]],
  ["(www.example.com), then", ["https://www.example.com"]],
  ["http://example.com/wiki/Visa_(UK))", ["http://example.com/wiki/Visa_(UK)"]],
  ["यहाँ देखें https://example.com/वीज़ा।", ["https://example.com/वीज़ा"]],
  ["https://a.example\nhttps://b.example", ["https://a.example", "https://b.example"]],
  ["javascript:alert(1) tel:123 https:// www. M.Sc", []],
])("%j links to %j and loses no text", (body, urls) => {
  const parts = splitLinks(body);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map(({ text }) => text).join("")).toBe(body);
});
