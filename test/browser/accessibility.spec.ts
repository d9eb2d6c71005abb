import type { Page } from '@playwright/test';
import { TOUCH_TARGET } from '@/constants/theme';
import { en } from '@/locales/en';
import { TOURS } from '../screenshots/catalogue';
import { DISPLAYS, showOn, showTheme } from '../screenshots/display';
import { walk } from '../screenshots/scene';
import { LONGEST_WORDS } from '../screenshots/words';
import { addUser } from '../support/data';
import { violationsOn } from './support/axe';
import { expect, test } from './support/test';

async function violations(page: Page, theme: 'light' | 'dark') {
  await showTheme(page, theme);
  // A theme changes only colours.
  const found = await violationsOn(page, theme === 'dark' ? 'color-contrast' : undefined);
  return found.map((violation) => `${theme}, ${violation}`);
}

function smallTargets(page: Page) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  return page.locator(['a', 'button', 'input', 'select', 'textarea', ...roles].join()).evaluateAll(
    (controls: HTMLElement[], least) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
        .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
    TOUCH_TARGET,
  );
}

/** Texts that reach outside anything that holds them, other than a strip that scrolls sideways. */
function overflowingTexts(page: Page) {
  return page.locator('[data-max-font-scale]').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right, width } = text.getBoundingClientRect();
        for (let holder = text.parentElement; holder && width > 0; holder = holder.parentElement) {
          if (getComputedStyle(holder).overflowX === 'auto') return false;
          const room = holder.getBoundingClientRect();
          if (room.width > 0 && (left < room.left - 1 || right > room.right + 1)) return true;
        }
        return false;
      })
      .map((text) => `overflows: ${text.ariaLabel ?? text.textContent}`),
  );
}

/** Bars that do not scroll can push a control off the screen for good. */
function controlsOutOfReach(page: Page) {
  return page.locator('button, textarea, input').evaluateAll((controls) =>
    controls
      .filter((control) => {
        if (control.getBoundingClientRect().bottom <= innerHeight + 1) return false;
        for (let holder = control.parentElement; holder; holder = holder.parentElement)
          if (getComputedStyle(holder).overflowY === 'auto') return false;
        return true;
      })
      .map((control) => `out of reach: ${control.ariaLabel ?? control.textContent}`),
  );
}

async function focusEscapes(page: Page) {
  const dialog = page.getByRole('dialog');
  if (!(await dialog.isVisible())) return [];
  const stops = dialog.locator('button, input, select, textarea, [tabindex="0"]');
  const isOutside = () => dialog.evaluate((node) => !node.contains(document.activeElement));
  // A control that removed itself leaves the focus nowhere until the next key.
  await page.keyboard.press('Tab');
  const escapes = (await isOutside()) ? ['focus stays behind the dialog'] : [];
  for (const [key, stop] of Object.entries({ Tab: stops.last(), 'Shift+Tab': stops.first() })) {
    await stop.press(key);
    if (await isOutside()) escapes.push(`${key} leaves the dialog`);
  }
  return escapes;
}

test('a refused request brings its first problem into view', async ({ openApp }) => {
  const page = await openApp(await addUser(), { path: '/new-request' });
  await page.getByRole('textbox').first().waitFor();
  await showOn(page, DISPLAYS['large-text']);
  const post = () => page.getByRole('button', { name: en.requests.form.post }).click();
  await post();
  await expect(page.getByText(en.validation.category, { exact: true })).toBeInViewport();
  await page.getByRole('radio', { name: 'Boiler' }).click();
  await post();
  await expect(page.getByRole('alert').first()).toBeInViewport();
});

for (const tour of TOURS) {
  test(`anyone can use every screen of the ${tour.name} tour`, async ({ openApp }) => {
    test.slow();
    for await (const { page, name } of walk(tour, openApp, 'ro', LONGEST_WORDS)) {
      const problems = [await violations(page, 'dark'), await violations(page, 'light')];
      problems.push(await smallTargets(page), await focusEscapes(page));
      await showOn(page, DISPLAYS['large-text']);
      problems.push(await overflowingTexts(page), await controlsOutOfReach(page));
      await showOn(page, DISPLAYS.phone);
      expect.soft(problems.flat(), name).toEqual([]);
    }
  });
}
