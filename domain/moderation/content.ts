import { isPlainObject } from 'es-toolkit';
import type { Application } from '@/types/application';
import type { DocumentInput, InstallerProfile } from '@/types/installer';
import type { Content } from '@/types/moderation';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { installerName } from '../accounts/names';
import { applianceDetails } from '../homes/words';

export function contentBy(authorName: string | null, parts: Partial<Content> = {}): Content {
  return { authorName, title: '', text: '', stars: null, photoKeys: [], ...parts };
}

export function profileContent(profile: InstallerProfile): Content {
  const { photoKey, workPhotoKeys, description, isCompany, displayName, cui, authorisations } = profile;
  const photoKeys = [...new Set(photoKey ? [photoKey, ...workPhotoKeys] : workPhotoKeys)];
  const claims = [
    isCompany && displayName,
    cui && `CUI ${cui}`,
    ...authorisations.map((kind) => kind.toUpperCase().replace('_', ' ')),
  ];
  const text = `${description}\n${claims.filter(Boolean).join(' · ')}`.trim();
  return contentBy(installerName(profile), { text, photoKeys, phone: profile.phone, city: profile.city });
}

export function reviewContent({ authorName, text, stars }: Review, rated?: InstallerProfile): Content {
  return contentBy(authorName, { text, stars, ...(rated && { installerName: installerName(rated) }) });
}

/** With all that the paper should match: both of the profile's names, and its CUI. */
export function documentContent(
  { kind, expiresOn, photoKey }: DocumentInput,
  profile: InstallerProfile,
): Content {
  const { isCompany, displayName, cui } = profile;
  const text = [isCompany && displayName, cui && `CUI ${cui}`].filter(Boolean).join(' · ');
  return contentBy(installerName(profile), {
    text,
    photoKeys: [photoKey],
    authorisation: { kind, expiresOn },
  });
}

export function requestContent({
  householdName,
  title,
  description,
  photoKeys,
  city,
  notes = [],
  appliance,
}: ServiceRequest): Content {
  const text = [description, ...notes.map((note) => note.text), appliance && applianceDetails(appliance)]
    .join('\n')
    .trim();
  return contentBy(householdName || null, { title, text, photoKeys, city });
}

export function applicationContent({
  installer: { name, phone },
  message,
  estimate,
  conditions,
  proposedAt,
}: Application): Content {
  const terms = { estimate, ...(conditions && { conditions }), proposedAt: proposedAt.toISOString() };
  return contentBy(name || null, { text: message, terms, ...(phone && { phone }) });
}

/** Equal for equal content, whatever order its fields were stored in. */
export function versionOf(content: Content): string {
  return JSON.stringify(content, (_, value: unknown) =>
    isPlainObject(value)
      ? Object.keys(value)
          .sort()
          .map((key): unknown => [key, value[key]])
      : value,
  );
}

type Version<T> = { content: Content; reports: T[] };

/** Content can be edited between two reports, so each version is shown with its own. */
export function byVersion<T extends { content: Content }>(reports: T[]): Map<string, Version<T>> {
  const versions = new Map<string, Version<T>>();
  for (const report of reports) {
    const key = versionOf(report.content);
    versions.set(key, { content: report.content, reports: [...(versions.get(key)?.reports ?? []), report] });
  }
  return versions;
}
