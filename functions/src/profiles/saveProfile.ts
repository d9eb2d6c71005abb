import { mediaKeeper } from '@gateway/media-keeper';
import { isEqual, pick } from 'es-toolkit';
import { CATEGORIES } from '@/constants/categories';
import { profileContent } from '@/domain/moderation/content';
import { nameWordsOf } from '@/domain/moderation/nameWords';
import { locate } from '@/domain/places';
import { declaredAuthorisations } from '@/domain/profiles/authorisations';
import { inWeekOrder, isInactiveOn } from '@/domain/profiles/availability';
import { cuiDigits } from '@/domain/profiles/cui';
import { saveProfileSchema } from '@/domain/profiles/schema';
import { ratingFrom, STARS } from '@/domain/reviews/ratings';
import type { InactiveRange, InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { followCompanySwitch } from '../agenda/followAgenda';
import { storeProfile } from '../directory/storeProfile';
import { liveApplicationsOf } from '../lifecycle/liveJobs';
import { sendToEach } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { takeFreePlaces } from '../requests/freePlaces';
import { copyToPage } from '../reviews/copyToPage';

/** What only the server writes, as a new profile has it. */
const FIRST_STANDING = {
  ...ratingFrom([]),
  starCounts: STARS.map(() => 0),
  completedJobs: 0,
  hidden: false,
  hiddenReason: null,
};

const MATCHED_BY = ['categories', 'lat', 'lng', 'radiusKm', 'inactiveFrom', 'inactiveUntil'] as const;

/** What a moderator compared an authorisation's document with. A business that starts paying VAT is the same one. */
function identityOf({
  displayName,
  companyName,
  cui,
}: Pick<InstallerProfile, 'displayName' | 'companyName' | 'cui'>): (string | null)[] {
  return [displayName, companyName, cui && cuiDigits(cui)];
}

/** About a metre. More digits would only lengthen the directory's rows. */
function toFiveDecimals(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** Agreed visits carry on through a pause, but a time that was only offered is lost to it. */
async function pauseOfferedTimes(work: Work, before: InactiveRange, after: InstallerProfile): Promise<void> {
  const { inactiveFrom, inactiveUntil, userId } = after;
  if (!inactiveFrom || (inactiveFrom === before.inactiveFrom && inactiveUntil === before.inactiveUntil))
    return;
  const paused = (await liveApplicationsOf(work, userId)).filter(({ visit, proposedAt }) => {
    const offered = visit ? visit.proposal?.at : proposedAt;
    const day = offered && wallClock(offered).day;
    return day && isInactiveOn(after, day) && !isInactiveOn(before, day);
  });
  await sendToEach(work, paused, { type: 'lose_time', by: 'pause' });
}

/** The page's copy of the reviews exists only while the page is on. */
async function followPageSwitch(
  work: Work,
  before: InstallerProfile | undefined,
  { userId, publicPage }: InstallerProfile,
): Promise<void> {
  if (publicPage && !before?.publicPage) await copyToPage(work, userId);
  if (!publicPage && before?.publicPage) work.delete(table('pageReviews').doc(userId));
}

async function switchPage(
  work: Work,
  before: InstallerProfile | undefined,
  publicPage: boolean,
): Promise<void> {
  if (!before) throw refusal('not-found', 'not_found');
  const after = { ...before, publicPage };
  await Promise.all([storeProfile(work, before, after), followPageSwitch(work, before, after)]);
}

export const saveProfile = transactionCall(
  { name: 'saveProfile', who: 'installer', perHour: 60, schema: saveProfileSchema },
  async (work, caller, input) => {
    const ref = table('installers').doc(caller.id);
    const before = await work.read(ref);
    if (!('displayName' in input)) return switchPage(work, before, input.publicPage);

    const after: InstallerProfile = {
      ...(before ?? FIRST_STANDING),
      ...input,
      ...locate({ placeId: input.placeId, lat: toFiveDecimals(input.lat), lng: toFiveDecimals(input.lng) }),
      userId: caller.id,
      nameWords: nameWordsOf(input),
      photoUrl: input.photoKey && mediaKeeper.urlOf(input.photoKey),
      categories: CATEGORIES.filter((category) => input.categories.includes(category)),
      authorisations: declaredAuthorisations(input.authorisations),
      schedule: inWeekOrder(input.schedule),
      ...(before?.seenUntil && !isEqual(identityOf(before), identityOf(input)) && { seenUntil: {} }),
    };
    await Promise.all([
      mediaKeeper.changePhotos(work, {
        ownerId: caller.id,
        usedBy: ref.path,
        before: before ? profileContent(before).photoKeys : [],
        after: profileContent(after).photoKeys,
      }),
      storeProfile(work, before, after),
      followPageSwitch(work, before, after),
      before && followCompanySwitch(work, before, after),
      before && pauseOfferedTimes(work, before, after),
      !isEqual(before && pick(before, MATCHED_BY), pick(after, MATCHED_BY)) && takeFreePlaces(work, after),
    ]);
  },
);
