import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { storePhoto } from '@/adapters/media/server/uploads';
import { pageLink, type PageView } from '@/domain/profiles/pageLinks';
import { servicesIn } from '@/domain/services/choice';
import { addUpload } from '../../support/pictures';
import { showOnProfile } from '../../support/profilePhotos';
import { changeProfile, dayFromToday } from '../../support/profiles';
import type { Scene, Stage, Tour } from '../scene';

const WIDE_LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300">
  <text x="450" y="195" font-family="sans-serif" font-size="130" font-weight="bold" text-anchor="middle" fill="firebrick">TERMO SIB</text>
</svg>`;

async function fillProfile({ company }: Stage) {
  const photoKey = randomUUID();
  await storePhoto(company.id, photoKey, await sharp(Buffer.from(WIDE_LOGO)).png().toBuffer());
  await showOnProfile(company, photoKey, [await addUpload(company), await addUpload(company)]);
  await changeProfile(company, {
    cui: 'RO18547290',
    services: servicesIn(company.profile.categories).slice(0, 4),
    trackRecord: { answerMinutes: 15, keptPercent: 96 },
    seenUntil: { iscir: dayFromToday(300) },
  });
}

function webPage(name: string, whose: 'company' | 'rival', view?: PageView): Scene {
  return {
    name,
    path: (world) => pageLink(process.env.FUNCTIONS_URL, world[whose].id, view),
    shows: ({ page }) => page.getByRole('heading', { level: 1 }),
  };
}

export const sharing: Tour = {
  name: 'sharing',
  user: ({ company }) => company,
  prepare: fillProfile,
  scenes: [
    {
      name: 'share-card',
      path: () => '/profile',
      act: ({ press, t }) => press(t('publicPage.card.switch'), 'switch'),
      shows: ({ page, t }) => page.getByText(t('publicPage.card.print')),
    },
    webPage('public-page', 'company'),
    webPage('public-page-sheet', 'company', 'print'),
    webPage('booking-link', 'rival', 'agreed'),
    webPage('public-page-off', 'rival'),
  ],
};
