import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { THEMES } from '@/constants/theme';
import { ROOT } from '@/scripts/gateways';
import { DISPLAYS } from './display';

export const SCREENSHOTS = path.join(ROOT, '.run/screenshots');

const README_SCENES = ['find', 'offers', 'conversation-household', 'visit-household-scheduled', 'jobs'];
const SHEET = { width: 2500, height: 1750 };
const GAP = 20;

type Tile = { input: Buffer; width: number; height: number };

export function picturePath(look: string, scene: string) {
  return path.join(SCREENSHOTS, 'pictures', look, `${scene}.png`);
}

function board(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: THEMES.light.colors.chipBorder } });
}

function svg(width: number, height: number, content: string) {
  return Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`);
}

/** A picture under its name, cut into pieces if it is taller than a sheet. */
async function tilesOf(look: string, scene: string) {
  const file = picturePath(look, scene);
  const { width, height } = await sharp(file).metadata();
  const caption = svg(width, GAP, `<text y="15" font-family="sans-serif" font-size="14">${scene}</text>`);
  const tiles: Tile[] = [];
  for (let top = 0; top < height; top += SHEET.height - GAP) {
    const piece = { left: 0, top, width, height: Math.min(SHEET.height - GAP, height - top) };
    const input = await sharp(file)
      .extract(piece)
      .extend({ top: GAP, background: THEMES.light.colors.chipBorder })
      .composite([{ input: caption, left: 0, top: 0 }])
      .toBuffer();
    tiles.push({ input, width, height: piece.height + GAP });
  }
  return tiles;
}

/** Down each column, then across, then on to the next sheet. */
function layOut(tiles: Tile[]) {
  const sheets: { input: Buffer; left: number; top: number }[][] = [];
  let [left, top] = [SHEET.width, 0];
  for (const { input, width, height } of tiles) {
    if (top + height > SHEET.height) [left, top] = [left + width + GAP, 0];
    if (left + width > SHEET.width) {
      sheets.push([]);
      left = GAP;
    }
    sheets.at(-1)!.push({ input, left, top });
    top += height;
  }
  return sheets;
}

export async function writeContactSheets() {
  const pictures = path.join(SCREENSHOTS, 'pictures');
  mkdirSync(pictures, { recursive: true });
  for (const look of readdirSync(pictures)) {
    const scenes = readdirSync(path.join(pictures, look)).map((file) => path.parse(file).name);
    const tiles = await Promise.all(scenes.sort().map((scene) => tilesOf(look, scene)));
    for (const [index, sheet] of layOut(tiles.flat()).entries()) {
      const file = path.join(SCREENSHOTS, `${look}-${index + 1}.png`);
      await board(SHEET.width, SHEET.height).composite(sheet).toFile(file);
    }
  }
}

/** Leaves the strip as it is when a filter left out one of its scenes. */
export async function writeReadmeStrip() {
  const pictures = README_SCENES.map((scene) => picturePath('romanian-phone-light', scene));
  if (!pictures.every(existsSync)) return;
  const { width, height } = DISPLAYS.phone;
  const corners = svg(width, height, `<rect width="${width}" height="${height}" rx="24"/>`);
  const screens = pictures.map(async (picture, index) => ({
    input: await sharp(picture)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (width + GAP),
    top: GAP,
  }));
  await board(GAP + screens.length * (width + GAP), height + 2 * GAP)
    .composite(await Promise.all(screens))
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT, 'docs/screens.png'));
}
