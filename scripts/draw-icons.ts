// Redraws the app's icons from its mark: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

import { palettes } from '@/ui/tokens';

const { light, dark } = palettes;

/** A strand curves in from the braid's edge and passes under the next, in a herringbone. */
const STRAND = 'M0 0H1.86V.86H1.1C.5 .86 .1 .55 0 0Z';
const STRANDS = 6;
const STEP = Math.SQRT1_2;

/** A length of braid, centred on the origin and one unit tall. */
function braid(ink: string): string {
  const height = (STRANDS - 1) * STEP + 1.92;
  const strands = Array.from({ length: STRANDS }, (_, index) => {
    const place = `scale(${index % 2 ? -1 : 1} 1) translate(${-1.5 * STEP} ${index * STEP})`;
    return `<path d="${STRAND}" transform="${place} rotate(45)"/>`;
  });
  return `<g fill="${ink}" transform="scale(${1 / height}) translate(0 ${-height / 2})">${strands.join('')}</g>`;
}

interface Icon {
  file: string;
  pixels: number;
  ink: string;
  /** The braid's share of the icon's height. */
  scale: number;
  ground?: string;
  corner?: number;
}

const onIndigo = { ink: light.canvas, ground: light.accent };

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, scale: 0.7, ...onIndigo },
  // Android may crop all but the middle 61%.
  { file: 'assets/adaptive-icon.png', pixels: 1024, scale: 0.5, ink: light.canvas },
  { file: 'assets/notification-icon.png', pixels: 96, scale: 0.9, ink: light.surface },
  { file: 'assets/splash.png', pixels: 512, scale: 0.9, ink: light.accent },
  { file: 'assets/splash-dark.png', pixels: 512, scale: 0.9, ink: dark.accent },
  { file: 'assets/favicon.png', pixels: 96, scale: 0.84, corner: 0.2, ...onIndigo },
  { file: 'public/icons/192.png', pixels: 192, scale: 0.68, ...onIndigo },
  { file: 'public/icons/512.png', pixels: 512, scale: 0.68, ...onIndigo },
];

for (const { file, pixels, ink, scale, ground = 'none', corner = 0 } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 1 1">
    <rect width="1" height="1" rx="${corner}" fill="${ground}"/>
    <g transform="translate(.5 .5) scale(${scale})">${braid(ink)}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`app/${file}`);
}
