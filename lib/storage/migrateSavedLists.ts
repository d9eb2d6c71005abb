import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isPlainObject, mapValues } from 'es-toolkit';
import {
  upgradeAlert,
  upgradeApplication,
  upgradeRequest,
  type Format1Alert,
  type Format1Application,
  type Format1Request,
} from '@/domain/storage/fromFormat1';

const RENAMED_LISTS: Record<string, string> = {
  offers: 'applications',
  acceptedOffer: 'acceptedApplication',
  agenda: 'openVisits',
};

/** Lists hold their rows in several ways, so each document is told by a field that only it has. */
function upgraded(value: unknown, now: Date): unknown {
  if (Array.isArray(value)) return value.map((item) => upgraded(item, now));
  if (!isPlainObject(value)) return value;
  if ('installerCannotCome' in value) return upgradeRequest(value as Format1Request);
  if ('outcome' in value) return upgradeApplication(value as Format1Application, undefined, now);
  if ('about' in value) return upgradeAlert(value as Format1Alert);
  return mapValues(value, (field) => upgraded(field, now));
}

export function migrateSavedLists(saved: PersistedClient, now: Date): PersistedClient {
  if (saved.buster !== '1') return saved;
  const queries = saved.clientState.queries.map(({ queryKey: [name, ...rest], state, ...query }) => {
    const queryKey = [RENAMED_LISTS[String(name)] ?? name, ...rest];
    return {
      ...query,
      queryKey,
      queryHash: hashKey(queryKey),
      state: { ...state, data: upgraded(state.data, now) },
    };
  });
  return { ...saved, buster: '2', clientState: { ...saved.clientState, queries } };
}
