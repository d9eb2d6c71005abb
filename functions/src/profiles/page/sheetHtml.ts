import { html, raw } from 'hono/html';
import { formatPhone } from '@/domain/input/phones';
import type { Link } from '../../email/frame';
import { documentHtml, footerHtml, WORDMARK } from '../../pages/document';
import { publicAddress } from './links';
import { tradesText, type Reader, type Shown } from './shown';
import { SHEET_STYLE } from './style';

/** One sheet for a van, a shop window or a stairwell, whose QR code opens the page. */
export async function sheetHtml(shown: Shown, links: Link[], { t, language }: Reader): Promise<string> {
  const { name, phone, city, userId } = shown;
  const address = publicAddress(userId);
  // Loaded here, so that no other function's cold start pays for it.
  const { default: qrCode } = await import('qrcode');
  const code = await qrCode.toString(address, { type: 'svg' });
  return documentHtml({
    title: name,
    language,
    style: SHEET_STYLE,
    body: html`<header class="brand">${WORDMARK}</header>
      <main>
        <div class="card">
          <h1>${name}</h1>
          <p>${tradesText(shown, t)} · ${city}</p>
          <div class="code" role="img" aria-label="${t('publicPage.sheet.code')}">${raw(code)}</div>
          <p>${t('publicPage.sheet.scan')}</p>
          ${phone && html`<p class="large">${formatPhone(phone)}</p>`}
          <p class="address">${address}</p>
        </div>
        <p class="hint">${t('publicPage.sheet.howToPrint')}</p>
      </main>
      ${footerHtml(links)}`,
  });
}
