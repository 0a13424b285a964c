import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './paths';

const INDIGO = '#28397A';
const LIGHT_INDIGO = '#A5B5F7';
const OFF_WHITE = '#F6F3EC';

/** `markScale` is the mark's share of the width. Launchers crop adaptive and maskable icons. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, background: INDIGO },
  { path: 'assets/icon-dark.png', size: 1024, color: LIGHT_INDIGO },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.52 },
  { path: 'assets/splash-light.png', size: 1024, markScale: 1, color: INDIGO },
  { path: 'assets/splash-dark.png', size: 1024, markScale: 1, color: LIGHT_INDIGO },
  { path: 'assets/notification-icon.png', size: 96, markScale: 1, color: '#FFFFFF' },
  { path: 'public/icons/apple-touch-icon.png', size: 180, background: INDIGO },
  { path: 'public/icons/icon-192.png', size: 192, background: INDIGO, cornerRadius: 22 },
  { path: 'public/icons/icon-512.png', size: 512, background: INDIGO, cornerRadius: 22 },
  { path: 'public/icons/maskable-512.png', size: 512, background: INDIGO, markScale: 0.66 },
];

const mark = await readFile(join(MOBILE_DIRECTORY, 'assets/mark.svg'), 'utf8');

for (const icon of ICONS) {
  const {
    path,
    size,
    background = 'none',
    color = OFF_WHITE,
    markScale = 0.76,
    cornerRadius = 0,
  } = icon;
  const margin = 50 * (1 - markScale);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius}" fill="${background}" />
      <g color="${color}" transform="translate(${margin} ${margin}) scale(${markScale})">${mark}</g>
    </svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(join(MOBILE_DIRECTORY, path));
}
