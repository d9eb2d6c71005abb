import { range } from 'es-toolkit';
import { Random } from '@/dev/random';
import { seedFigures } from '@/dev/seed/figures';
import { table } from '@/functions/src/platform/collections';
import type { Market } from '@/types/market';
import { addRequest, addUser } from '../../support/data';
import type { Scene, Stage, Tour } from '../scene';

async function addPast(stage: Stage) {
  await seedFigures(new Random(3), await Promise.all(range(8).map(() => addUser())), stage);
}

export const figures: Tour = {
  name: 'figures',
  user: ({ ioan }) => ioan,
  scenes: [
    {
      name: 'figures-empty',
      path: () => '/profile/figures',
      shows: ({ page, t }) => page.getByText(t('figures.outcomes.none')),
    },
    {
      name: 'figures',
      alsoOffline: true,
      act: addPast,
      shows: ({ page, t }) => page.getByRole('img', { name: t('figures.outcomes.other_chosen') }),
    },
  ],
};

function part(name: keyof Market, testId: string): Scene {
  return {
    name: `market-${name}`,
    act: ({ press, t }) => press(t(`figures.market.parts.${name}`), 'radio'),
    shows: ({ page }) => page.getByTestId(testId),
  };
}

export const market: Tour = {
  name: 'market',
  user: ({ newcomer }) => newcomer,
  prepare: async (stage) => {
    await table('users').doc(stage.newcomer.id).update({ moderator: true });
    await addRequest(stage.maria, { urgent: true });
    await addUser({ role: 'installer' });
    await addPast(stage);
  },
  scenes: [
    {
      ...part('unanswered', 'waiting-request'),
      path: () => '/account',
      act: async ({ press, t }) => {
        await press(t('account.links.moderation'));
        await press(t('figures.market.title'));
      },
    },
    part('weeks', 'chart-answered'),
    part('balance', 'balance'),
    part('newcomers', 'newcomer'),
  ],
};
