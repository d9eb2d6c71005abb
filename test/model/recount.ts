import { countBy, range } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';
import { table } from '@/functions/src/platform/collections';
import type { Application } from '@/types/application';
import { call } from '../support/calls';
import { addUser } from '../support/data';

// Every figure, counted afresh from the raw documents with none of the product's code for it.

const DAY_MS = 86_400_000;
const dayOf = (instant: Date) => instant.toLocaleDateString('sv', { timeZone: 'Europe/Bucharest' });
const daysBefore = (day: string, days: number) =>
  new Date(Date.parse(day) - days * DAY_MS).toISOString().slice(0, 10);
const mondayOf = (instant: Date) =>
  daysBefore(dayOf(instant), (new Date(dayOf(instant)).getUTCDay() + 6) % 7);

const all = async (name: Parameters<typeof table>[0]): Promise<any[]> =>
  (await table(name).get()).docs.map((row) => row.data());

function usualWait(milliseconds: number[]) {
  if (milliseconds.length === 0) return null;
  const minutes = milliseconds.toSorted((a, b) => a - b)[Math.ceil(milliseconds.length / 2) - 1] / 60_000;
  return [...range(5, 60, 5), ...range(60, 1440, 60), ...range(1440, 200 * 1440, 1440)].find(
    (step) => step >= minutes,
  );
}

function outcomeOf({ id, status, rejectionReason }: Application, chosenIds: Set<string>) {
  if (chosenIds.has(id)) return 'won';
  if (status !== 'rejected') return status === 'pending' ? 'waiting' : status;
  return ['removed', 'request_unavailable'].includes(rejectionReason) ? 'other' : rejectionReason;
}

/** Where the market, as a moderator is sent it, and the installers' figures differ from that count. */
export async function wrongFigures() {
  const moderator = await addUser({ moderator: true });
  const now = new Date();
  const [{ weeks }, { balance }, requests, applications, profiles, alerts, figures] = await Promise.all([
    call(moderator, 'readMarket', { part: 'weeks' }),
    call(moderator, 'readMarket', { part: 'balance' }),
    ...(['requests', 'applications', 'installers', 'notifications', 'figures'] as const).map(all),
  ]);
  if (dayOf(new Date()) !== dayOf(now)) return wrongFigures();

  const jobs = requests
    .filter(({ agreed }) => !agreed)
    .map(({ id, county, category, createdAt }) => {
      const own = applications.filter(({ requestId }) => requestId === id);
      const wait = Math.min(...own.map((one) => one.createdAt - createdAt));
      const isCompleted = own.some(({ visit }) => visit?.stage === 'completed');
      return { cell: `${county} ${category}`, createdAt, wait, isAnswered: own.length > 0, isCompleted };
    });
  const countedWeeks = range(7, -1, -1).map((weeksAgo) => {
    const monday = daysBefore(mondayOf(now), 7 * weeksAgo);
    const posted = jobs.filter(({ createdAt }) => mondayOf(createdAt) === monday);
    const answered = posted.filter(({ isAnswered }) => isAnswered);
    return {
      monday,
      posted: posted.length,
      answered: answered.length,
      completed: posted.filter(({ isCompleted }) => isCompleted).length,
      waitMinutes: usualWait(answered.map(({ wait }) => wait)),
    };
  });

  const recent = jobs.filter(({ createdAt }) => dayOf(createdAt) > daysBefore(dayOf(now), 30));
  const living = new Set(profiles.map(({ userId }) => userId));
  const chosenIds = new Set(requests.map(({ acceptedApplicationId }) => acceptedApplicationId));
  const monthly = (userId: string, at: Date, names: string[]) =>
    living.has(userId) ? names.map((name) => `${userId} ${dayOf(at).slice(0, 7)} ${name}`) : [];
  const counted = countBy(
    [
      ...recent.map(({ cell }) => `${cell} posted`),
      ...recent.filter(({ isAnswered }) => isAnswered).map(({ cell }) => `${cell} answered`),
      ...profiles
        .filter(({ hidden }) => !hidden)
        .flatMap(({ county, categories }) =>
          categories.map((category) => `${county} ${category} installers`),
        ),
      ...alerts
        .filter(({ type }) => type === 'new_request')
        .flatMap(({ userId, createdAt }) => monthly(userId, createdAt, ['told'])),
      ...applications.flatMap((one) =>
        monthly(one.installerId, one.createdAt, [
          'applied',
          outcomeOf(one, chosenIds),
          ...(one.visit?.stage === 'completed' ? ['completed'] : []),
        ]),
      ),
    ],
    String,
  );
  const named = (prefix: string, counts: object) =>
    Object.entries(counts).map(([name, count]) => [`${prefix} ${name}`, count]);
  const served = Object.fromEntries([
    ...balance.flatMap(({ county, category, ...counts }) => named(`${county} ${category}`, counts)),
    ...figures.flatMap(({ installerId, month, counts }) => named(`${installerId} ${month}`, counts)),
  ]);

  return [
    ...countedWeeks.map((week, index) => [`the week of ${week.monday}`, weeks[index], week]),
    ...Object.keys({ ...served, ...counted }).map((name) => [name, served[name] ?? 0, counted[name] ?? 0]),
  ]
    .filter(([, found, expected]) => !isDeepStrictEqual(found, expected))
    .map(([name, found, expected]) => `${name}: ${JSON.stringify(found)}, not ${JSON.stringify(expected)}`);
}
