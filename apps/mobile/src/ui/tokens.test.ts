import { palettes } from "./tokens";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(palettes))("all text is legible in the %s palette", (_mode, colors) => {
  const tones = ["blue", "green", "amber", "red", "violet", "neutral"];
  const grounds = ["page", "card", "well"];
  const pairs = [
    ...["ink", "muted", ...tones].flatMap((text) => grounds.map((ground) => [text, ground])),
    ...tones.flatMap((tone) => ["ink", "muted", tone].map((text) => [text, `${tone}Tint`])),
  ];
  expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual(
    [],
  );
  expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
});
