import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';
import { daysFromNow, sampleReview } from '@/dev/sampleDocuments';
import { factsOf } from '@/domain/alerts/facts';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import { contactRef, table } from '@/functions/src/platform/collections';
import { idOf } from '@/functions/src/platform/ids';
import type { ServiceRequest } from '@/types/request';
import type { Language, User } from '@/types/user';
import { addApplication, addInstaller, addRequest, addUser, kmNorth } from '../support/data';
import type { Words } from './words';

type People = Awaited<ReturnType<typeof addPeople>>;
export type World = Awaited<ReturnType<typeof addWorld>>;

async function addPeople(language: Language, words: Words) {
  const installer = (displayName: string, km: number, fields: Parameters<typeof addInstaller>[0]) =>
    addInstaller({ displayName, description: words.about, ...kmNorth(km), ...fields }, { language });
  const [maria, newcomer, apprentice, company, ioan, rival] = await Promise.all([
    addUser({ language, displayName: words.household, email: 'maria.popescu@example.com' }),
    addUser({ language, displayName: 'Ana Dumitrescu' }),
    addUser({ language, displayName: 'Radu Stan', role: 'installer' }),
    installer('Sorin Crișan', 1.2, {
      isCompany: true,
      companyName: words.company,
      cui: '18547290',
      authorisations: ['iscir'],
      schedule: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '00:00', end: '24:00' })),
      starCounts: [0, 0, 1, 7, 78],
      completedJobs: 120,
    }),
    installer(words.installer, -2.8, {
      categories: ['thermal', 'sanitary', 'electrical'],
      takesEmergencies: true,
      starCounts: [0, 0, 1, 4, 14],
      completedJobs: 27,
    }),
    installer('Vasile Pop', 6.4, { categories: ['thermal', 'ventilation'] }),
  ]);
  return { maria, newcomer, apprentice, company, ioan, rival };
}

async function addRequests({ maria, company, ioan, rival }: People, words: Words) {
  const { title, description, address, message } = words;
  const post = async (minutesAgo: number, fields: Partial<ServiceRequest>) => {
    const createdAt = subMinutes(new Date(), minutesAgo);
    const request = await addRequest(maria, { title, description, notifiedCount: 14, createdAt, ...fields });
    await contactRef(request.id).update({ address });
    return request;
  };
  const hire = async (fields: Partial<ServiceRequest>) => {
    const id = randomUUID();
    const chosen = { acceptedInstallerId: ioan.id, acceptedApplicationId: idOf('application', id, ioan.id) };
    const request = await post(1500, { id, category: 'sanitary', applicationCount: 1, ...chosen, ...fields });
    await addApplication(ioan, request, {
      status: 'accepted',
      estimate: { kind: 'amount', minLei: 180, maxLei: 180 },
    });
    return request;
  };
  const [open, unanswered, assigned, completed, cancelled] = await Promise.all([
    post(25, { applicationCount: 3 }),
    post(4, {
      ...kmNorth(-7),
      category: 'electrical',
      title: 'Sare siguranța la bucătărie',
      description: 'Sare de fiecare dată când pornesc cuptorul electric.',
      targetInstallerId: ioan.id,
      windowStart: daysFromNow(2, '16:00'),
      windowEnd: daysFromNow(2, '20:00'),
    }),
    hire({ status: 'assigned', title: 'Curge sub chiuvetă', description: 'Picură de la sifon.' }),
    hire({ status: 'completed', category: 'thermal', title: 'Revizia centralei' }),
    post(9000, { status: 'cancelled', cancelReason: 'by_household', title: 'Montaj de termostat' }),
  ]);
  await Promise.all([
    addApplication(company, open, { message, estimate: { kind: 'amount', minLei: 150, maxLei: 250 } }),
    addApplication(ioan, open, {
      proposedAt: daysFromNow(1, '10:00'),
      estimate: { kind: 'after_inspection' },
    }),
    addApplication(rival, open, { proposedAt: subMinutes(new Date(), 10), message: '' }),
  ]);
  return { open, unanswered, assigned, completed, cancelled };
}

function addReputation({ maria, company, ioan }: People, words: Words) {
  const createdAt = daysFromNow(-3, '18:00');
  return Promise.all(
    [company, ioan].flatMap(({ id }) => [
      ...[null, { text: words.reply, createdAt }].map((reply) => {
        const review = sampleReview(id, { text: words.review, reply, createdAt, editedAt: new Date() });
        return table('reviews').doc(review.id).set(review);
      }),
      table('favourites')
        .doc(`${maria.id}_${id}`)
        .set({
          householdId: maria.id,
          installerId: id,
          list: id === ioan.id ? null : words.list,
          createdAt,
        }),
    ]),
  );
}

/** One alert of every kind. */
function addAlerts(
  { id: userId }: User,
  request: ServiceRequest,
  { id: installerId, displayName: name, phone }: User,
) {
  const happening = { request, time: request.windowStart, installers: [{ id: installerId, name, phone }] };
  return Promise.all(
    Object.keys(ALERT_KINDS).map((type, index) => {
      const id = randomUUID();
      const times = { createdAt: subMinutes(new Date(), 5 + index * 90), expireAt: daysFromNow(30, '12:00') };
      return table('notifications')
        .doc(id)
        .set({
          id,
          userId,
          type,
          kind: type,
          targetId: request.id,
          about: factsOf(type, happening),
          read: index > 1,
          ...times,
        });
    }),
  );
}

/** The demo's story in small, stored directly so that it is ready in a moment. */
export async function addWorld(language: Language, words: Words) {
  const people = await addPeople(language, words);
  const [requests] = await Promise.all([addRequests(people, words), addReputation(people, words)]);
  await addAlerts(people.maria, requests.open, people.ioan);
  return { ...people, requests, words };
}
