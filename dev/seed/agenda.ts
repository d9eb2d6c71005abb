import { randomUUID } from 'node:crypto';
import type { User } from '@/types/user';
import { builtFunctions } from '../builtFunctions';
import { handlerCaller } from '../callHandler';
import { CLUJ, daysFromNow } from '../sampleDocuments';
import type { Cast } from './cast';

const call = handlerCaller(builtFunctions);

const VISITS = [
  ['09:00', 'Sorin', 'Montaj centrală', 'Str. Morii nr. 21'],
  ['09:00', 'Dan', 'Revizie centrală', 'Bd. Eroilor nr. 3, ap. 9'],
  ['15:00', null, 'Calorifer rece', 'Str. Izlazului nr. 7, ap. 3'],
] as const;

function addEntry(installer: User, fields: object): Promise<unknown> {
  return call(installer, 'changeAgenda', { action: 'save_entry', id: randomUUID(), ...fields });
}

/** Tomorrow for a company with three technicians, and an appointment and a day off for the test installer. */
export async function fillAgendas({ company, ioan, neighbour }: Cast): Promise<void> {
  const team = { Sorin: randomUUID(), Dan: randomUUID(), Mihai: randomUUID() };
  for (const [name, id] of Object.entries(team))
    await call(company, 'changeAgenda', { action: 'save_technician', id, name });

  for (const [time, technician, title, address] of VISITS) {
    const requestId = randomUUID();
    await call(neighbour, 'postRequest', {
      ...CLUJ,
      id: requestId,
      category: 'thermal',
      title,
      description: 'Este cineva acasă toată ziua. Sunați când ajungeți.',
      address,
      lat: 46.7581,
      lng: 23.5613,
      windowStart: daysFromNow(1, '09:00'),
      windowEnd: daysFromNow(1, '18:00'),
    });
    const application = await call(company, 'applyToRequest', {
      requestId,
      proposedAt: daysFromNow(1, time),
    });
    await call(neighbour, 'acceptApplication', application);
    if (technician)
      await call(company, 'changeAgenda', {
        action: 'assign_visit',
        requestId,
        technicianId: team[technician],
      });
  }

  const tap = {
    kind: 'appointment',
    title: 'Robinet la bucătărie',
    address: 'Str. Horea nr. 12',
    phone: '+40700000004',
    start: daysFromNow(1, '12:30'),
    end: daysFromNow(1, '14:00'),
  };
  const dayOff = { kind: 'time_off', start: daysFromNow(5, '00:00'), end: daysFromNow(6, '00:00') };
  for (const entry of [tap, dayOff]) {
    await addEntry(company, { ...entry, technicianId: team.Mihai });
    await addEntry(ioan, entry);
  }
}
