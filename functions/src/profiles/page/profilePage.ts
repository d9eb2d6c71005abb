import { mediaKeeper } from '@gateway/media-keeper';
import { idField } from '@/domain/input/fields';
import type { PageView } from '@/domain/profiles/pageLinks';
import { formatterFor } from '@/domain/wording/format';
import { wallClock } from '@/utils/romanianTime';
import { pageHtml } from '../../pages/page';
import { otherLanguage, pageApp, pageFunction, pageUrl, show, type PageContext } from '../../pages/pageApp';
import { table } from '../../platform/collections';
import { requestInApp, storeLinks } from './links';
import { previewPicture } from './previewPicture';
import { profileHtml } from './profileHtml';
import { sheetHtml } from './sheetHtml';
import { shownOf, type Reader, type Shown } from './shown';

/** A page that has gone must be gone from every cache within 5 minutes. Only its pictures are cached at all. */
const PICTURE_HEADERS = { 'Content-Type': 'image/jpeg', 'Cache-Control': 'public, max-age=240' };

function asksFor(c: PageContext, view: PageView): boolean {
  return c.req.query(view) !== undefined;
}

/** One answer, byte for byte, for a page that is off, hidden, suspended, deleted or unknown. */
async function showNothing(c: PageContext): Promise<Response> {
  const { t, language } = c.var;
  const content = { title: t('publicPage.gone.title'), paragraphs: [t('publicPage.gone.message')] };
  return c.html(await pageHtml({ ...content, links: storeLinks() }, language), 404);
}

function showPicture(c: PageContext, jpeg: Buffer | undefined): Response | Promise<Response> {
  return jpeg ? c.body(new Uint8Array(jpeg), 200, PICTURE_HEADERS) : showNothing(c);
}

async function showPhoto(c: PageContext, { photoKey, workPhotoKeys }: Shown, key: string): Promise<Response> {
  if (key !== photoKey && !workPhotoKeys.includes(key)) return showNothing(c);
  const size = c.req.query('size') === 'full' ? 'full' : 'thumbnail';
  return showPicture(c, await mediaKeeper.publicPhoto?.(key, size));
}

async function showPreview(c: PageContext, { photoKey }: Shown): Promise<Response> {
  const logo = photoKey ? await mediaKeeper.publicPhoto?.(photoKey, 'full') : undefined;
  return showPicture(c, await previewPicture(logo));
}

/** It reads nothing and says nothing of the installer, so it can work while their page is off. */
function showBookingLink(c: PageContext, installerId: string): Promise<Response> {
  const { t } = c.var;
  c.header('X-Robots-Tag', 'noindex');
  return show(c, {
    title: t('publicPage.booking.title'),
    paragraphs: [t('publicPage.booking.explanation'), t('publicPage.booking.needsApp')],
    action: { label: t('publicPage.booking.action'), url: requestInApp({ installerId, agreed: 'link' }) },
    links: storeLinks(),
  });
}

async function showSheet(c: PageContext, shown: Shown, reader: Reader): Promise<Response> {
  c.header('X-Robots-Tag', 'noindex');
  return c.html(await sheetHtml(shown, [otherLanguage(c)], reader));
}

async function showProfile(c: PageContext, shown: Shown, reader: Reader): Promise<Response> {
  const reviews = (await table('pageReviews').doc(shown.userId).get()).data()?.newest ?? [];
  const links = [
    { label: reader.t('legal.privacy.title'), url: pageUrl('privacyPage', reader.language) },
    // Without whatever a social network has added to the address.
    otherLanguage(c, { id: shown.userId }),
  ];
  return c.html(await profileHtml(shown, reviews, links, reader));
}

async function answer(c: PageContext): Promise<Response> {
  const { id, photo } = c.req.query();
  if (!id || !idField().isValidSync(id)) return showNothing(c);
  if (asksFor(c, 'agreed')) return showBookingLink(c, id);

  const profile = (await table('installers').doc(id).get()).data();
  // A suspension hides the profile too.
  if (!profile?.publicPage || profile.hidden) return showNothing(c);

  const { language, t } = c.var;
  const now = new Date();
  const reader = { language, t, format: formatterFor(language, now), clock: wallClock(now) };
  const shown = shownOf(profile, reader.clock.day);
  if (photo !== undefined) return showPhoto(c, shown, photo);
  if (asksFor(c, 'preview')) return showPreview(c, shown);
  return asksFor(c, 'print') ? showSheet(c, shown, reader) : showProfile(c, shown, reader);
}

export const profilePage = pageFunction(pageApp().get('*', answer));
