import { identity, uniq } from 'es-toolkit';
import { LANGUAGES } from '@/constants/app';
import { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';
import { APPLIANCE_KINDS, CHECK_NAMES } from '@/constants/homes';
import {
  APPLICATION_STATUSES,
  CANCEL_REASONS,
  HISTORY_EVENTS,
  REJECTION_CAUSES,
} from '@/constants/lifecycle';
import { CASE_GROUNDS, MODERATION_ACTIONS, TARGET_KINDS } from '@/constants/moderation';
import { PRICED_KINDS, UNPRICED_KINDS } from '@/constants/prices';
import { REQUEST_STATUSES } from '@/constants/requests';
import { SERVICE_NAMES } from '@/constants/services';
import { VISIT_STAGES } from '@/constants/visits';
import type { AlertFacts } from '@/types/alert';
import type { Terms } from '@/types/application';
import type { Documents } from '@/types/documents';
import type { HistoryEntry } from '@/types/history';
import type { ApplianceFacts } from '@/types/home';
import type { ServiceRequest } from '@/types/request';
import { knownKind } from '../alerts/kinds';
import { knownChoice } from '../services/choice';

// A later server may store values that this app does not know. Here each becomes a harmless one.

function known<Value, Fallback>(
  value: unknown,
  values: readonly Value[],
  fallback: Fallback,
): Value | Fallback {
  return values.find((one) => one === value) ?? fallback;
}

function knownAmong<Value>(stored: Value[], values: readonly Value[]): Value[] {
  return stored.filter((value) => values.includes(value));
}

function decodeHistory(history: HistoryEntry[] = []): HistoryEntry[] {
  return history.filter(({ event }) => HISTORY_EVENTS.includes(event));
}

function withCategory<T extends Pick<ServiceRequest, 'category'>>(stored: T): T {
  return { ...stored, category: known(stored.category, CATEGORIES, 'unknown') };
}

function decodeEstimate(estimate: Terms['estimate']): Terms['estimate'] {
  return !estimate || known(estimate.kind, [...PRICED_KINDS, ...UNPRICED_KINDS], null)
    ? estimate
    : { kind: 'unknown' };
}

function decodeFacts({ due, ...facts }: AlertFacts): AlertFacts {
  return {
    ...withCategory(facts),
    ...(facts.estimate && { estimate: decodeEstimate(facts.estimate) }),
    ...(due && CHECK_NAMES.includes(due.check) && { due }),
  };
}

function isKnownAppliance({ kind }: ApplianceFacts): boolean {
  return APPLIANCE_KINDS.includes(kind);
}

const DECODERS: { [Name in keyof Documents]?: (stored: Documents[Name]) => Documents[Name] } = {
  users: (user) => ({ ...user, language: known(user.language, LANGUAGES, 'ro') }),
  installers: (profile) => ({
    ...profile,
    categories: knownAmong(profile.categories, CATEGORIES),
    ...(profile.services && { services: knownAmong(profile.services, SERVICE_NAMES) }),
    authorisations: knownAmong(profile.authorisations, AUTHORISATIONS),
  }),
  favourites: ({ installer, ...favourite }) => ({
    ...favourite,
    installer: installer && { ...installer, categories: knownAmong(installer.categories, CATEGORIES) },
  }),
  homes: (home) => ({ ...home, appliances: home.appliances.filter(isKnownAppliance) }),
  bookEntries: (entry) => ({ ...withCategory(entry), estimate: decodeEstimate(entry.estimate) }),
  requests: (request) => ({
    ...withCategory(request),
    ...(request.service && knownChoice(request)),
    ...(request.appliance && !isKnownAppliance(request.appliance) && { appliance: null }),
    status: known(request.status, REQUEST_STATUSES, 'unknown'),
    cancelReason: known(request.cancelReason, CANCEL_REASONS, null),
    history: decodeHistory(request.history),
  }),
  applications: ({ visit, installer, ...application }) => ({
    ...application,
    status: known(application.status, APPLICATION_STATUSES, 'unknown'),
    rejectionReason: known(application.rejectionReason, REJECTION_CAUSES, null),
    estimate: decodeEstimate(application.estimate),
    visit: visit ? { ...visit, stage: known(visit.stage, VISIT_STAGES, 'unknown') } : null,
    installer: { ...installer, authorisations: knownAmong(installer.authorisations, AUTHORISATIONS) },
    request: withCategory(application.request),
    history: decodeHistory(application.history),
  }),
  notifications: (alert) => ({
    ...alert,
    type: knownKind(alert.type),
    kind: knownKind(alert.kind, alert.type),
    about: alert.about ? decodeFacts(alert.about) : null,
  }),
  cases: (open) => ({
    ...open,
    reasons: uniq(open.reasons.map((reason) => known(reason, CASE_GROUNDS, 'other'))),
  }),
  decisions: (decision) => ({ ...decision, action: known(decision.action, MODERATION_ACTIONS, 'unknown') }),
  notices: (notice) => {
    const isKnown =
      MODERATION_ACTIONS.some((action) => action === notice.action) && TARGET_KINDS.includes(notice.kind);
    return isKnown ? notice : { ...notice, action: 'unknown' };
  },
};

export function decoderOf<Name extends keyof Documents>(
  name: Name,
): (stored: Documents[Name]) => Documents[Name] {
  return DECODERS[name] ?? identity;
}
