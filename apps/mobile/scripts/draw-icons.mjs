// Draws the app's icon, splash and favicon into assets/. Run it after changing the mark.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const INK = "#2a2826";
const PAPER = "#f7f5f2";
const SKY = "#8ec5ff";

/** A mortarboard above the sea, on a 100-unit square. */
function mark(cap, sea) {
  return `<g stroke-linecap="round" stroke-linejoin="round" stroke-width="4.5">
    <path d="M50 20 84 35 50 50 16 35Z" fill="${cap}" stroke="${cap}"/>
    <path d="M31 50v6c10 8 28 8 38 0v-6l-19 8.5Z" fill="${cap}" stroke="${cap}"/>
    <path d="M84 35v19" stroke="${cap}"/>
    <path d="M17 77q8.25-8 16.5 0t16.5 0 16.5 0 16.5 0" fill="none" stroke="${sea}"/>
  </g>`;
}

const PICTURES = {
  icon: { size: 1024, scale: 0.82, ground: INK, body: mark(PAPER, SKY) },
  // Android may crop all but the middle 61% of an adaptive icon.
  "adaptive-icon": { size: 1024, scale: 0.58, body: mark(PAPER, SKY) },
  "notification-icon": { size: 96, scale: 1.2, body: mark("#fff", "#fff") },
  favicon: { size: 96, scale: 1, ground: INK, body: mark(PAPER, SKY) },
  splash: { size: 640, scale: 1, body: mark(INK, "#2a62b4") },
  "splash-dark": { size: 640, scale: 1, body: mark(PAPER, SKY) },
};

await Promise.all(
  Object.entries(PICTURES).map(([name, { size, scale, ground, body }]) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${body}</g></svg>`;
    const picture = sharp(Buffer.from(svg));
    // The App Store refuses an icon with an alpha channel.
    if (ground) picture.flatten({ background: ground });
    return picture.png().toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
  }),
);
