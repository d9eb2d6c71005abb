import { expect, type Page } from '@playwright/test';
import { THEMES } from '@/constants/theme';

export const DISPLAYS = {
  phone: { width: 390, height: 844, fontScale: 1 },
  'large-text': { width: 320, height: 640, fontScale: 2 },
};

type Display = (typeof DISPLAYS)['phone'];

/** Enlarges each text up to its own limit and leaves icons alone, as a phone does. It runs in the page. */
function scaleText(fontScale: number) {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const size = rule.style.getPropertyValue(property);
      if (size.endsWith('px')) rule.style.setProperty(property, `calc(${size} * var(--font-scale, 1))`);
    }
  }
  const sheet = new CSSStyleSheet();
  sheet.insertRule(`html { font-size: ${fontScale * 100}% }`);
  sheet.insertRule(`select { --font-scale: ${fontScale} }`);
  for (let tenths = 10; tenths <= 20; tenths += 1) {
    const limit = tenths / 10;
    sheet.insertRule(`[data-max-font-scale="${limit}"] { --font-scale: ${Math.min(limit, fontScale)} }`);
  }
  document.adoptedStyleSheets = [sheet];
}

/** Two frames: one for React to hear of a change, and one to draw it. */
function drawn(page: Page) {
  return page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
}

export async function showOn(page: Page, { fontScale, ...size }: Display) {
  await page.evaluate(scaleText, fontScale);
  await page.setViewportSize(size);
  await drawn(page);
}

export async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  const [red, green, blue] = Buffer.from(THEMES[colorScheme].colors.page.slice(1), 'hex');
  // Chromium drops the event if the status bar happens to read the setting in the same frame.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await drawn(page);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main')).toHaveCSS('background-color', `rgb(${red}, ${green}, ${blue})`, {
      timeout: 3000,
    });
  }).toPass({ timeout: 30_000 });
  await drawn(page);
}

/** Makes the window tall enough for whatever scrolls in front. False if it fits already. */
export async function showFullHeight(page: Page, display: Display) {
  const front = page.getByRole('main').or(page.getByRole('dialog')).last();
  const hidden = await front.evaluate((root) =>
    Math.max(
      0,
      ...[...root.querySelectorAll('div')]
        .filter((node) => getComputedStyle(node).overflowY === 'auto')
        .map((node) => node.scrollHeight - node.clientHeight),
    ),
  );
  if (hidden > 0) await showOn(page, { ...display, height: display.height + hidden });
  return hidden > 0;
}
