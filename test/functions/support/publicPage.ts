import { JSDOM } from 'jsdom';
import { pageLink } from '@/domain/profiles/pageLinks';
import type { InstallerProfile } from '@/types/installer';
import { call } from '../../support/calls';
import { addInstaller } from '../../support/data';
import { visit } from './gatewayServers';

export const addressOf = ({ id }: { id: string }, more = '') =>
  pageLink(process.env.FUNCTIONS_URL, id) + more;

export async function addPublicInstaller(fields: Partial<InstallerProfile> = {}) {
  const installer = await addInstaller(fields);
  await call(installer, 'saveProfile', { publicPage: true });
  return installer;
}

/** The page in English, as a browser parses it. */
export async function openPage(installer: { id: string }, more = '') {
  const answer = await visit(addressOf(installer, more));
  const { document } = new JSDOM(answer.html, { url: addressOf(installer) }).window;
  const all = (selector: string) => [...document.querySelectorAll(selector)];
  return {
    ...answer,
    all,
    texts: (selector: string) => all(selector).map((node) => node.textContent),
    preview: (name: string) => document.querySelector(`meta[property="og:${name}"]`)?.content,
    data: JSON.parse(document.querySelector('script[type="application/ld+json"]')?.textContent ?? 'null'),
  };
}
