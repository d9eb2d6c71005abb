import type { Page } from '@playwright/test';
import { test } from '../browser/support/test';
import { PICTURED_TOURS } from './catalogue';
import { DISPLAYS, showFullHeight, showOn, showTheme } from './display';
import { walk } from './scene';
import { picturePath } from './sheets';
import { LONGEST_WORDS, USUAL_WORDS } from './words';

const EDITIONS = [
  { edition: 'romanian', language: 'ro', words: USUAL_WORDS },
  { edition: 'english', language: 'en', words: USUAL_WORDS },
  { edition: 'longest', language: 'ro', words: LONGEST_WORDS },
] as const;

async function capture(page: Page, edition: string, scene: string) {
  for (const [size, display] of Object.entries(DISPLAYS)) {
    const shoot = (look: string) =>
      page.screenshot({ path: picturePath(`${edition}-${size}-${look}`, scene) });
    await showOn(page, display);
    for (const theme of ['dark', 'light'] as const) {
      await showTheme(page, theme);
      await shoot(theme);
    }
    if (await showFullHeight(page, display)) await shoot('full');
  }
  await showOn(page, DISPLAYS.phone);
}

for (const { edition, language, words } of EDITIONS) {
  for (const tour of PICTURED_TOURS) {
    test(`${edition} ${tour.name}`, async ({ openApp }) => {
      for await (const { page, name } of walk(tour, openApp, language, words))
        await capture(page, edition, name);
    });
  }
}
