import { randomUUID } from 'node:crypto';
import { daysFromNow } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import type { User } from '@/types/user';
import { call } from './calls';
import { kmNorth, requestInput } from './data';

export const COMPANY = { isCompany: true, companyName: 'Clima Expert SRL' };

/** One installer's agenda, through the real call. A technician's id is their first name. */
export function agendaOf(installer: User) {
  const change = (action: string, input: object) => call(installer, 'changeAgenda', { action, ...input });
  return {
    change,
    stored: async () => (await table('agendas').doc(installer.id).get()).data(),
    hire: async (...names: string[]) => {
      for (const name of names) await change('save_technician', { id: name, name });
    },
    assign: ({ id }: { id: string }, technicianId: string | null, more = {}) =>
      change('assign_visit', { requestId: id, technicianId, ...more }),
    save: (fields = {}) =>
      change('save_entry', {
        id: 'tap',
        kind: 'appointment',
        title: 'Kitchen tap',
        start: daysFromNow(1, '09:00'),
        end: daysFromNow(1, '11:00'),
        ...fields,
      }),
    /** An agreed visit tomorrow. */
    book: async (household: User, time: string, fields = {}) => {
      const id = randomUUID();
      const windowEnd = daysFromNow(1, '20:00').toISOString();
      await call(household, 'postRequest', requestInput({ id, windowEnd, ...kmNorth(1), ...fields }));
      const terms = { requestId: id, proposedAt: daysFromNow(1, time) };
      await call(household, 'acceptApplication', await call(installer, 'applyToRequest', terms));
      return { id };
    },
  };
}
