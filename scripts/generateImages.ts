import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { THEMES } from '@/constants/theme';
import { ROOT } from './gateways';

const { accent, accentTint, onAccent } = THEMES.light.colors;

// Everything is drawn on a 100 × 100 square.
const PIN = 'M50 2a41 41 0 0 1 41 41c0 23-23 42-41 55C32 85 9 66 9 43A41 41 0 0 1 50 2z';
const STAR = 'M50 9l13 27 29 4-21 21 5 29-26-14-26 14 5-29L8 40l29-4z';
const HEART = 'M50 86L14 50a21 21 0 0 1 30-30l6 6 6-6a21 21 0 0 1 30 30z';

function spanner(color: string, ground: string): string {
  return `<g transform="rotate(45 50 43)">
    <circle cx="50" cy="31" r="14.5" fill="${color}"/>
    <rect x="44" y="36" width="12" height="35" rx="6" fill="${color}"/>
    <rect x="45" y="12" width="10" height="20" rx="3" fill="${ground}"/>
  </g>`;
}

function solid(outline: string): string {
  return `<path d="${outline}" fill="${accent}" stroke="${accent}" stroke-width="8" stroke-linejoin="round"/>`;
}

function shrunk(drawing: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;
}

const logo = `<path d="${PIN}" fill="${accent}"/>${spanner(onAccent, accent)}`;
const silhouette = `<mask id="cut"><path d="${PIN}" fill="white"/>${spanner('black', 'white')}</mask><path d="${PIN}" fill="white" mask="url(#cut)"/>`;

const IMAGES: [name: string, pixels: number, drawing: string][] = [
  ['logo', 288, logo],
  ['star', 120, solid(STAR)],
  ['heart', 72, solid(HEART)],
  ['icon', 1024, `<rect width="100" height="100" fill="${accentTint}"/>${shrunk(logo, 0.7)}`],
  ['adaptive-icon', 1024, shrunk(logo, 0.5)],
  ['monochrome-icon', 1024, shrunk(silhouette, 0.5)],
  ['notification-icon', 96, shrunk(silhouette, 0.9)],
  ['splash', 1024, logo],
  ['favicon', 48, logo],
];

const folder = path.join(ROOT, 'assets/images');
mkdirSync(folder, { recursive: true });
for (const [name, pixels, drawing] of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
  void sharp(Buffer.from(svg))
    .png()
    .toFile(path.join(folder, `${name}.png`));
}
