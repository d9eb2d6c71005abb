import { compact } from 'es-toolkit';
import { APP_ID } from '@/constants/app';
import { SCREEN_PATHS } from '@/constants/links';
import { pageLink, pageQuery, type PageView } from '@/domain/profiles/pageLinks';
import type { PhotoSize } from '@/types/photo';
import type { Link } from '../../email/frame';
import { settings } from '../../platform/settings';

export function publicAddress(installerId: string, view?: PageView): string {
  return pageLink(settings().FUNCTIONS_URL, installerId, view);
}

/** Relative, as a page may load pictures only from the address that it was opened at. */
export function photoAddress(installerId: string, key: string, size: PhotoSize): string {
  return `${pageQuery(installerId)}&photo=${key}&size=${size}`;
}

export function profileInApp(installerId: string): string {
  return settings().APP_LINK_PREFIX + SCREEN_PATHS.InstallerProfile.replace(':installerId', installerId);
}

export function requestInApp(params: { installerId: string; agreed?: 'link' }): string {
  return `${settings().APP_LINK_PREFIX}${SCREEN_PATHS.NewRequest}?${new URLSearchParams(params)}`;
}

/** Most who are sent a link do not have the app yet. */
export function storeLinks(): Link[] {
  const { APP_STORE_URL } = settings();
  return compact([
    { label: 'Google Play', url: `https://play.google.com/store/apps/details?id=${APP_ID}` },
    APP_STORE_URL && { label: 'App Store', url: APP_STORE_URL },
  ]);
}
