import type { InstallerProfile } from '@/types/installer';

export type ProfileStep = 'photo' | 'description' | 'schedule' | 'workPhotos' | 'cui';

/** The optional parts that a full profile has. Authorisations are not among them: many trades need none. */
export function profileChecklist(
  profile: InstallerProfile,
  { withPhotos }: { withPhotos: boolean },
): { step: ProfileStep; isDone: boolean }[] {
  const steps: [step: ProfileStep, applies: boolean, isDone: boolean][] = [
    ['photo', withPhotos, profile.photoKey !== null],
    ['description', true, profile.description !== ''],
    ['schedule', true, profile.schedule.length > 0],
    ['workPhotos', withPhotos, profile.workPhotoKeys.length > 0],
    ['cui', profile.isCompany, profile.cui !== null],
  ];
  return steps.filter(([, applies]) => applies).map(([step, , isDone]) => ({ step, isDone }));
}
