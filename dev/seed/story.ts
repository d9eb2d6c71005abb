import { randomUUID } from 'node:crypto';
import { table } from '@/functions/src/platform/collections';
import type { Conditions, Estimate } from '@/types/application';
import type { RequestInput } from '@/types/request';
import type { User } from '@/types/user';
import { builtFunctions } from '../builtFunctions';
import { handlerCaller } from '../callHandler';
import { CLUJ, daysFromNow } from '../sampleDocuments';
import type { Cast } from './cast';
import { addHome } from './home';
import { drawPicture, type Picture } from './pictures';

// What the test logins find in their accounts. It is played through the real calls, so that every
// counter, alert and private document is what the product itself would have written.

type Job = { id: string; household: User; days: number };

const call = handlerCaller(builtFunctions);

const HOME = {
  ...CLUJ,
  lat: 46.7712,
  lng: 23.6236,
  address: 'Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52',
};

function upload(owner: User, pictures: Picture[]): Promise<string[]> {
  return Promise.all(
    pictures.map(async (picture) => {
      const key = randomUUID();
      await call(owner, 'media-upload', { key, base64: (await drawPicture(picture)).toString('base64') });
      return key;
    }),
  );
}

async function post(
  household: User,
  days: number,
  title: string,
  description: string,
  fields: Partial<RequestInput> = {},
): Promise<Job> {
  const id = randomUUID();
  const window = { windowStart: daysFromNow(days, '09:00'), windowEnd: daysFromNow(days, '12:00') };
  await call(household, 'postRequest', {
    id,
    category: 'thermal',
    title,
    description,
    photoKeys: [],
    ...HOME,
    ...window,
    ...fields,
  });
  return { id, household, days };
}

async function apply(
  installer: User,
  job: Job,
  time: string,
  message: string,
  estimate?: Estimate,
  conditions?: Conditions,
): Promise<{ applicationId: string }> {
  return call(installer, 'applyToRequest', {
    requestId: job.id,
    proposedAt: daysFromNow(job.days, time),
    message,
    estimate,
    conditions,
  });
}

/** The two sides take turns, the installer first. Each has read all but the last line. */
async function talk(installer: User, job: Job, lines: string[]): Promise<void> {
  const key = { requestId: job.id, installerId: installer.id };
  for (const [index, text] of lines.entries()) {
    const [writer, reader] = index % 2 === 0 ? [installer, job.household] : [job.household, installer];
    const id = randomUUID();
    await call(writer, 'sendMessage', { ...key, id, text });
    if (index < lines.length - 1) await call(reader, 'readConversation', { ...key, lastId: id });
  }
}

async function hire(installer: User, job: Job): Promise<void> {
  await call(
    job.household,
    'acceptApplication',
    await apply(installer, job, '10:00', 'Vin cu piesele uzuale.', { kind: 'after_inspection' }),
  );
}

export async function playStory({ maria, ioan, neighbour, company, rival }: Cast): Promise<void> {
  const sanitary = { category: 'sanitary' } as const;
  const nextDoor = { lat: 46.7581, lng: 23.5613, address: 'Str. Izlazului nr. 7, ap. 3' };

  const check = await post(
    maria,
    1,
    'Verificarea centralei (VTP)',
    'Centrala trebuie să treacă verificarea tehnică.',
    { service: 'boilerCheck' },
  );
  await hire(company, check);
  await call(maria, 'completeRequest', { requestId: check.id });
  await call(maria, 'recordPayment', { requestId: check.id, lei: 250 });

  const cancelled = await post(
    maria,
    6,
    'Calorifer de mutat',
    'Aș vrea să mut caloriferul din hol pe celălalt perete.',
  );
  await call(ioan, 'withdrawApplication', await apply(ioan, cancelled, '09:00', 'Durează cam două ore.'));
  await call(maria, 'cancelRequest', { requestId: cancelled.id });

  const completed = await post(
    maria,
    1,
    'Baterie de duș de schimbat',
    'Am cumpărat bateria nouă, trebuie doar montată.',
    sanitary,
  );
  await hire(ioan, completed);
  await call(maria, 'completeRequest', { requestId: completed.id });

  const reviewed = await post(
    neighbour,
    1,
    'Termostat de montat',
    'Termostat fără fir, pentru o centrală de apartament.',
    nextDoor,
  );
  await apply(ioan, reviewed, '11:00', 'Îl montez într-o oră.');
  await hire(rival, reviewed);
  await call(neighbour, 'completeRequest', { requestId: reviewed.id });
  const { reviewId } = await call(neighbour, 'createReview', {
    requestId: reviewed.id,
    stars: 1,
    text: 'Un escroc și un nesimțit, ca toată familia lui.',
  });
  await call(rival, 'reportContent', {
    target: { kind: 'review', id: reviewId },
    reason: 'abuse',
    details: 'Mă jignește și nu spune nimic despre lucrare.',
  });
  await call(neighbour, 'reportContent', {
    target: { kind: 'profile', id: rival.id },
    reason: 'other',
    details: 'Nu cred că are experiența din descriere.',
  });

  const moved = await post(
    maria,
    2,
    'Curge sub chiuvetă',
    'Picură de la sifon și s-a udat dulapul din bucătărie.',
    sanitary,
  );
  await hire(ioan, moved);
  const afternoon = { requestId: moved.id, at: daysFromNow(moved.days, '16:30') };
  await call(ioan, 'changeVisit', { ...afternoon, action: 'propose' });
  await call(maria, 'changeVisit', { ...afternoon, action: 'confirm' });

  await talk(ioan, moved, [
    'Sifonul este simplu sau dublu? Ca să vin cu piesa potrivită.',
    'Dublu, chiuveta are două cuve.',
  ]);

  const photoKeys = await upload(maria, ['boiler', 'gauge']);
  const open = await post(
    maria,
    3,
    'Centrala nu pornește',
    'Afișează eroarea E10 de aseară și nu mai avem apă caldă.',
    { photoKeys, service: 'boiler', answers: { boilerFault: 'errorCode', age: 'under10' } },
  );
  await apply(
    company,
    open,
    '09:30',
    'Pare senzorul de presiune. Am piesa în mașină.',
    {
      kind: 'amount',
      minLei: 150,
      maxLei: 250,
    },
    { withMaterials: true, warrantyMonths: 12 },
  );
  await talk(company, open, [
    'Bună ziua! Cât arată manometrul?',
    'Sub 0,5 bari. Am completat apa, dar scade iar.',
    'Atunci verific și vasul de expansiune. Prețul rămâne același.',
  ]);
  await apply(
    ioan,
    open,
    '11:00',
    'Pot trece înainte de prânz.',
    { kind: 'after_inspection' },
    { callOutLei: 50 },
  );
  await apply(rival, open, '10:00', 'Prețul include deplasarea.', {
    kind: 'amount',
    minLei: 120,
    maxLei: 120,
  });

  await post(
    neighbour,
    2,
    'Revizie înainte de ger',
    'Ați montat centrala acum doi ani și aș vrea o verificare.',
    { ...nextDoor, targetInstallerId: ioan.id },
  );

  await addHome(maria, HOME, check.id);

  for (const installer of [ioan, company]) {
    const profile = (await table('installers').doc(installer.id).get()).data();
    await call(installer, 'saveProfile', {
      ...profile,
      cui: profile?.isCompany ? 'RO18547290' : null,
      publicPage: installer === company,
      workPhotoKeys: await upload(installer, ['radiator', 'boiler']),
    });
    const favourite = {
      householdId: maria.id,
      installerId: installer.id,
      list: installer === company ? 'La părinți' : null,
      createdAt: new Date(),
    };
    await table('favourites').doc(`${maria.id}_${installer.id}`).set(favourite);
  }
}
