import { mediaKeeper } from '@gateway/media-keeper';
import { omit } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_LENGTH } from '@/constants/limits';
import { installerName } from '@/domain/accounts/names';
import { isInactiveOn } from '@/domain/profiles/availability';
import type { Formatter } from '@/domain/wording/format';
import type { InstallerProfile } from '@/types/installer';
import type { Language } from '@/types/user';
import type { WallClock } from '@/utils/romanianTime';

/** A profile as the page's templates get it: with no pin, and no number during a pause. */
export type Shown = Omit<InstallerProfile, 'lat' | 'lng' | 'phone'> & { name: string; phone: string | null };

/** Who is looking, and when. */
export type Reader = { language: Language; t: TFunction; format: Formatter; clock: WallClock };

/** Cut between characters, by its size in UTF-16 units. */
export function excerpt(text: string, maxUnits: number): string {
  if (text.length <= maxUnits) return text;
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length >= maxUnits) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}

/** A limit counts an emoji as one, whatever it weighs. Only a text that is thick with them is cut. */
const EMOJI_ALLOWANCE = 1.25;

export function shownOf(profile: InstallerProfile, today: string): Shown {
  return {
    ...omit(profile, ['lat', 'lng']),
    ...(!mediaKeeper.publicPhoto && { photoKey: null, workPhotoKeys: [] }),
    name: excerpt(installerName(profile), TEXT_LENGTH.companyName.max * EMOJI_ALLOWANCE),
    description: excerpt(profile.description, TEXT_LENGTH.profileDescription.max * EMOJI_ALLOWANCE),
    phone: isInactiveOn(profile, today) ? null : profile.phone,
  };
}

export function tradesText({ categories }: Shown, t: TFunction): string {
  return categories.map((category) => t(`categories.${category}.name`)).join(', ');
}
