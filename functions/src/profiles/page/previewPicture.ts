import { THEMES } from '@/constants/theme';
import { LOGO_SHAPES } from '../../pages/document';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

/** Some chat apps show only the middle square, so the picture stays inside it. */
const PICTURE_SIDE = 570;
const MARK_SIDE = 360;

const { accent, accentTint, card } = THEMES.light.colors;

const APP_MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${MARK_SIDE}" height="${MARK_SIDE}" fill="${accent}">
<style>.cut { fill: ${accentTint} }</style>${LOGO_SHAPES}</svg>`;

/** What a chat shows beside the link: the installer's whole photo or logo, or else the app's mark. */
export async function previewPicture(logo: Buffer | undefined): Promise<Buffer> {
  // Loaded here, so that no other function's cold start pays for it.
  const { default: sharp } = await import('sharp');
  const input = logo
    ? await sharp(logo).resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside' }).toBuffer()
    : Buffer.from(APP_MARK);
  return sharp({ create: { ...PREVIEW_SIZE, channels: 3, background: logo ? card : accentTint } })
    .composite([{ input }])
    .jpeg()
    .toBuffer();
}
