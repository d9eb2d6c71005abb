import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { Content } from '@/types/moderation';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { installerName } from '../accounts/names';

export function contentBy(authorName: string | null, parts: Partial<Content> = {}): Content {
  return { authorName, title: '', text: '', stars: null, photoKeys: [], ...parts };
}

export function profileContent(profile: InstallerProfile): Content {
  const { photoKey, workPhotoKeys, description, isCompany, displayName, cui, authorisations } = profile;
  const photoKeys = [...new Set(photoKey ? [photoKey, ...workPhotoKeys] : workPhotoKeys)];
  const claims = [
    isCompany && displayName,
    cui && `CUI ${cui}`,
    ...authorisations.map((kind) => kind.toUpperCase()),
  ];
  const text = `${description}\n${claims.filter(Boolean).join(' · ')}`.trim();
  return contentBy(installerName(profile), { text, photoKeys });
}

export function reviewContent({ authorName, text, stars }: Review): Content {
  return contentBy(authorName, { text, stars });
}

export function requestContent({ householdName, title, description, photoKeys }: ServiceRequest): Content {
  return contentBy(householdName || null, { title, text: description, photoKeys });
}

export function applicationContent({ installer, message }: Application): Content {
  return contentBy(installer.name || null, { text: message });
}

/** Equal for equal content, whatever order its fields were stored in. */
export function versionOf({ authorName, title, text, stars, photoKeys }: Content): string {
  return JSON.stringify([authorName, title, text, stars, photoKeys]);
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
