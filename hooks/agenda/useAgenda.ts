import { isEqual } from 'es-toolkit';
import { doc } from 'firebase/firestore';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { TIMEOUT_MS } from '@/constants/limits';
import { agendaInForce, emptyAgenda } from '@/domain/agenda/changes';
import { table } from '@/lib/server/collections';
import { watchDocument } from '@/lib/server/documents';
import { useIsOnline } from '@/lib/server/connection';
import { isDenied } from '@/lib/server/errors';
import type { Agenda } from '@/types/agenda';
import { useAccount } from '../accounts/useAccount';
import { useOwnProfile } from '../installers/useInstaller';
import { useRemembered } from '../storage/useRemembered';

// It holds customers' addresses and numbers, so the phone's one copy is in the secure store.
function useKeptAgenda(): ReturnType<typeof useRemembered<Agenda>> {
  return useRemembered<Agenda>({ name: 'agenda', secure: true });
}

/** Keeps the phone's copy up to date. */
export function useKeepAgenda(): void {
  const { id } = useAccount();
  const [kept, keep] = useKeptAgenda();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const take = useEffectEvent((agenda: Agenda) => isEqual(agenda, kept) || keep(agenda));

  useEffect(() => {
    if (!isOnline) return;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const stop = watchDocument(doc(table('agendas'), id))(
      (found) => take(found ?? emptyAgenda(id)),
      (error) => {
        if (!isDenied(error)) retry = setTimeout(() => setAttempt(attempt + 1), TIMEOUT_MS);
      },
    );
    return (): void => {
      clearTimeout(retry);
      stop();
    };
  }, [id, isOnline, attempt]);
}

/** The installer's technicians, appointments and time off. Undefined until this phone has had them. */
export function useAgenda(): Agenda | undefined {
  const [kept] = useKeptAgenda();
  const profile = useOwnProfile().data;
  return useMemo(
    () => (kept && profile !== undefined ? agendaInForce(kept, profile) : undefined),
    [kept, profile],
  );
}
