// Draws the app's icons and splash from its mark. Run `npx tsx scripts/drawIcons.ts` after changing it.
import sharp from 'sharp';
import { mark } from '@theme/mark';
import { colors } from '@theme/tokens';

const { cx, cy, r, strokeWidth, strokeDasharray, strokeLinecap } = mark.ring;
const figure = `
  <circle cx="${cx}" cy="${cy}" r="${r}" fill="none" stroke="${colors.sun}" stroke-width="${strokeWidth}"
    stroke-dasharray="${strokeDasharray}" stroke-linecap="${strokeLinecap}"/>
  <path d="${mark.spruce}" fill="${colors.onAccent}"/>`;

/** `margin` leaves room for the system's own mask. `corner` rounds the ground; without it there is none. */
const pictures: Record<string, { pixels: number; margin: number; corner?: number }> = {
  'assets/icon.png': { pixels: 1024, margin: 0, corner: 0 },
  'assets/adaptive-icon.png': { pixels: 1024, margin: 22 },
  'assets/splash.png': { pixels: 512, margin: 0, corner: 24 },
  'assets/favicon.png': { pixels: 64, margin: 0, corner: 24 },
  'public/icon-192.png': { pixels: 192, margin: 4, corner: 0 },
  'public/icon-512.png': { pixels: 512, margin: 4, corner: 0 },
};

for (const [file, { pixels, margin, corner }] of Object.entries(pictures)) {
  const side = 100 + 2 * margin;
  const ground =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${corner}" fill="${colors.accent}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    ${ground}<g transform="translate(${margin} ${margin})">${figure}</g></svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
