import { demoPeople } from '@/dev/mailbox/demoPeople';
import { auth } from '@/functions/src/platform/auth';
import { storedRequest } from '../support/applications';
import { call } from '../support/calls';
import { addInstaller, addUser, clearData, kmNorth, requestInput } from '../support/data';

const people = demoPeople(call);
const labelsOn = async (id: string) => (await people.stepsOn(id)).map(({ label }) => label);

async function press(id: string, ...labels: string[]) {
  for (const label of labels) {
    const steps = await people.stepsOn(id);
    expect(steps.map((step) => step.label)).toContain(label);
    await people.take(steps.find((step) => step.label === label)!);
  }
}

/** As the seed makes them: nobody can sign in as one. */
async function seeded<Person extends { id: string }>(adding: Promise<Person>) {
  const person = await adding;
  await auth.deleteUser(person.id);
  return person;
}

beforeEach(clearData);

test("demo installers answer a visitor's request, nearest first, and nobody acts for the visitor", async () => {
  await seeded(addInstaller({ displayName: 'Dan Far', ...kmNorth(6) }));
  await seeded(addInstaller({ displayName: 'Ion Near' }));
  const visitor = await addUser();
  const input = requestInput();
  await call(visitor, 'postRequest', input);
  expect(await people.requests()).toMatchObject([{ id: input.id, applicationCount: 0 }]);

  const [first] = await people.stepsOn(input.id);
  expect(first.label).toBe('Ion Near applies');
  const application = await people.take(first);
  await press(input.id, 'Dan Far applies');
  expect(await labelsOn(input.id)).toEqual([]);

  await call(visitor, 'acceptApplication', application);
  await press(
    input.id,
    'Ion Near proposes a day later',
    'Ion Near drops the new time',
    'Ion Near cannot come',
  );
  expect(await labelsOn(input.id)).toEqual([]);
});

test('the buttons lead a job from its application to its review', async () => {
  await seeded(addInstaller({ displayName: 'Ion Pop' }));
  const input = requestInput();
  await call(await seeded(addUser()), 'postRequest', input);

  await press(
    input.id,
    'Ion Pop applies',
    'Maria P. accepts the application',
    'Maria P. proposes a day later',
    'Ion Pop agrees to the new time',
    'Ion Pop sets off',
    'Ion Pop finishes the work',
    'Maria P. marks it completed',
    'Maria P. leaves a review',
  );

  expect(await storedRequest(input)).toMatchObject({ status: 'completed', reviewId: expect.any(String) });
  expect(await labelsOn(input.id)).toEqual([]);
});
