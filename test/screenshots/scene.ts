import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { translatorFor } from '@/locales';
import type { Language, User } from '@/types/user';
import { cutConnection, expect, type OpenApp } from '../browser/support/test';
import type { Words } from './words';
import { addWorld, type World } from './world';

export type Stage = World & {
  page: Page;
  t: TFunction;
  /** The first control whose name holds these words, in the dialog if one is open. */
  press(name: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  type(label: string, text: string): Promise<void>;
  closeDialog(): Promise<void>;
};

export type Scene = {
  name: string;
  /** Starts the app again at this address. Without one, the scene goes on from the one before. */
  path?(world: World): string;
  act?(stage: Stage): Promise<unknown>;
  /** What is on the screen once the scene is ready. */
  shows(stage: Stage): Locator;
  /** It must stay there when the connection goes, and is shown so too. */
  alsoOffline?: true;
  leave?(stage: Stage): Promise<unknown>;
};

/** One person's scenes, on one device. */
export type Tour = {
  name: string;
  user(world: World): User | null;
  deniesLocation?: true;
  /** Runs before the app first opens. */
  prepare?(stage: Stage): Promise<unknown>;
  scenes: Scene[];
};

/** A sheet or dialog over the scene before, which is closed again afterwards. */
export function dialog(name: string, act: Scene['act'], shows?: Scene['shows']): Scene {
  return {
    name,
    act,
    shows: shows ?? (({ page }) => page.getByRole('dialog')),
    leave: ({ closeDialog }) => closeDialog(),
  };
}

function stageOf(page: Page, world: World, language: Language): Stage {
  const modals = page.locator('[aria-modal]');
  const front = page.getByRole('main').or(modals).last();
  return {
    ...world,
    page,
    t: translatorFor(language),
    press: (name, role = 'button') => front.getByRole(role, { name }).first().click(),
    type: (name, text) => front.getByRole('textbox', { name }).fill(text),
    closeDialog: async () => {
      await page.keyboard.press('Escape');
      await expect(modals).toHaveCount(0);
    },
  };
}

/** Reaches each scene in turn, and waits there while the caller looks at it. */
export async function* walk(tour: Tour, openApp: OpenApp, language: Language, words: Words) {
  const world = await addWorld(language, words);
  const page = await openApp(tour.user(world), {
    path: 'about:blank',
    locale: language,
    ...(tour.deniesLocation && { at: null }),
  });
  const stage = stageOf(page, world, language);
  await tour.prepare?.(stage);
  for (const [index, scene] of tour.scenes.entries()) {
    if (scene.path || index === 0) await page.goto(scene.path?.(world) ?? '/');
    await scene.act?.(stage);
    const subject = scene.shows(stage).filter({ visible: true }).first();
    await expect(subject, scene.name).toBeVisible();
    yield { page, name: scene.name };
    if (scene.alsoOffline) {
      const banner = page.getByTestId('offline-banner').filter({ visible: true });
      await cutConnection(page);
      await expect(banner).toBeVisible();
      await expect(subject, `${scene.name}, offline`).toBeVisible();
      yield { page, name: `${scene.name}-offline` };
      await page.context().setOffline(false);
      await expect(banner).toBeHidden();
    }
    await scene.leave?.(stage);
  }
}
