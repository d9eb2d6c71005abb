import { mediaKeeper } from '@gateway/media-keeper';
import { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';
import { inWeekOrder } from '@/domain/profiles/availability';
import { nameWordsOf } from '@/domain/moderation/nameWords';
import { locate } from '@/domain/places';
import { profileSchema } from '@/domain/profiles/schema';
import { ratingFrom, STARS } from '@/domain/reviews/ratings';
import { profileContent } from '@/domain/moderation/content';
import type { InstallerProfile } from '@/types/installer';
import { storeProfile } from '../directory/storeProfile';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';

/** What only the server writes, as a new profile has it. */
const FIRST_STANDING = {
  ...ratingFrom([]),
  starCounts: STARS.map(() => 0),
  completedJobs: 0,
  hidden: false,
  hiddenReason: null,
};

/** About a metre. More digits would only lengthen the directory's rows. */
function toFiveDecimals(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export const saveProfile = transactionCall(
  { name: 'saveProfile', who: 'installer', perHour: 60, schema: profileSchema },
  async (work, caller, input) => {
    const ref = table('installers').doc(caller.id);
    const before = await work.read(ref);
    const after: InstallerProfile = {
      ...(before ?? FIRST_STANDING),
      ...input,
      ...locate({ placeId: input.placeId, lat: toFiveDecimals(input.lat), lng: toFiveDecimals(input.lng) }),
      userId: caller.id,
      nameWords: nameWordsOf(input),
      photoUrl: input.photoKey && mediaKeeper.urlOf(input.photoKey),
      categories: CATEGORIES.filter((category) => input.categories.includes(category)),
      authorisations: AUTHORISATIONS.filter((kind) => input.authorisations.includes(kind)),
      schedule: inWeekOrder(input.schedule),
    };
    await Promise.all([
      mediaKeeper.changePhotos(work, {
        ownerId: caller.id,
        usedBy: ref.path,
        before: before ? profileContent(before).photoKeys : [],
        after: profileContent(after).photoKeys,
      }),
      storeProfile(work, before, after),
    ]);
  },
);
