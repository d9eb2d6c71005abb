import { knownPlace } from '@/domain/places';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import { firestore } from '@/functions/src/platform/firebase';
import { Random } from '../random';
import { CLUJ } from '../sampleDocuments';
import { clearData } from '../stack/clearData';
import { fillAgendas } from './agenda';
import { addCast } from './cast';
import { Country } from './country';
import { seedFigures } from './figures';
import { playStory } from './story';

const INSTALLERS = 2000;
const HOUSEHOLDS = 600;
const JOBS_NEAR_LOGINS = 8;

/** Fills an empty demo, and starts over if an earlier run was interrupted. */
export async function seedDemo(): Promise<void> {
  const marker = firestore.doc('demo/seeded');
  if ((await marker.get()).exists) return;
  console.log(`Seeding the demo with ${INSTALLERS} installers…`);
  await clearData();

  const random = new Random(2027);
  const writer = firestore.bulkWriter({ throttling: false });
  const country = new Country(random, writer);
  const households = Array.from({ length: HOUSEHOLDS }, () => country.addPerson('household'));
  households.forEach((household, index) =>
    country.addRequest(household, index < JOBS_NEAR_LOGINS ? knownPlace(CLUJ.placeId) : random.place()),
  );
  for (let count = 0; count < INSTALLERS; count += 1) {
    // Most have a few reviews, and a few have many.
    const reviewers = households
      .slice(random.between(0, HOUSEHOLDS))
      .slice(0, Math.floor(22 ** random.next() - 1));
    country.addInstaller(country.addPerson('installer'), random.place(), reviewers);
  }
  const cast = await addCast(country, households);
  await writer.close();

  await rebuildDirectory();
  await seedFigures(random, households, cast);
  await playStory(cast);
  await fillAgendas(cast);
  await marker.set({ at: new Date() });
}
