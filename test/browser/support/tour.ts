import type { Page } from '@playwright/test';
import { en } from '@/locales/en';

/** `#name` is a test id; anything else begins a label. A step with no `screen` only goes back. */
export type Step = { screen?: string; tap?: string; until: string };

export const PROBE = { path: `${__dirname}/probe.js` };

const open = (screen: string, tap: string, until: string): Step => ({ screen, tap, until });
const backTo = (until: string): Step => ({ tap: en.common.back, until });

/** Each role's screens. A tour starts as the app opens, and ends where it can start again. */
export const TOURS = {
  household: [
    { screen: 'Find', until: '#installer-card' },
    open('Installer Profile', '#installer-card', '#review-card'),
    backTo('#installer-card'),
    open('New Request', en.find.newRequest, en.requests.form.category),
    backTo('#installer-card'),
    open('Safety', en.safety.link.title, en.safety.title),
    backTo('#installer-card'),
    open('Inbox', en.alerts.title, '#alert'),
    backTo('#installer-card'),
    open('Requests', en.tabs.Requests, '#request-card'),
    open('Request Detail', '#request-card', '#application-card'),
    backTo('#request-card'),
    open('Favourites', en.tabs.Favourites, en.favourites.remove),
    open('Account', en.tabs.Account, en.legal.help.link),
    open('Moderation', en.account.links.moderation, '#moderation-entry'),
    backTo(en.legal.help.link),
    open('Blocked', en.account.links.blocked, en.moderation.blocks.empty),
    backTo(en.legal.help.link),
    open('Help', en.legal.help.link, en.legal.terms.title),
    backTo(en.account.links.blocked),
    { tap: en.tabs.Find, until: en.safety.link.title },
  ],
  installer: [
    { screen: 'Jobs', until: '#job-card' },
    open('Job Detail', '#job-card', '#job-summary'),
    backTo('#job-card'),
    open('My Applications', en.tabs.MyApplications, '#own-application-card'),
    open('Profile', en.tabs.Profile, '#profile-header'),
    open('Profile Editor', en.profile.editor.title, en.common.save),
    backTo('#profile-header'),
    open('My Reviews', en.reviews.mine, '#review-card'),
    backTo('#profile-header'),
    { tap: en.tabs.Jobs, until: '#job-card' },
  ],
} satisfies Record<string, Step[]>;

export const ROLES = ['household', 'installer'] as const;

/** The time runs from the tap, or from the page's start for a step that has none. */
export function take(page: Page, step: Step): Promise<{ milliseconds: number; rowsDrawn: number }> {
  return page.evaluate(`takeStep(${JSON.stringify(step)})`);
}
