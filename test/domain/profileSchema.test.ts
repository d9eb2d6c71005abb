import type { ValidationError } from 'yup';
import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { checkInput } from '@/domain/input/fields';
import { describeProblem, problemsOf } from '@/domain/input/problems';
import { profileChecklist } from '@/domain/profiles/checklist';
import { profileSchema } from '@/domain/profiles/schema';
import { firstValues, inputOf, valuesOf } from '@/domain/profiles/formValues';
import { translatorFor } from '@/locales';

const NOW = new Date('2027-01-09T22:30Z');
const TODAY = '2027-01-10';
const user = sampleUser({ role: 'installer' });
const profile = sampleProfile(user);
const monday = (start: string, end: string) => ({ weekday: 1, start, end });

function messagesFor(input: object) {
  try {
    checkInput(profileSchema, input, NOW);
    return {};
  } catch (error) {
    const problems = Object.entries(problemsOf(error as ValidationError));
    return Object.fromEntries(
      problems.map(([path, text]) => [path, describeProblem(text, translatorFor('en'))]),
    );
  }
}

test.each([
  [{ isCompany: true, companyName: null }, 'companyName', 'Fill in'],
  [{ isCompany: true, companyName: undefined }, 'companyName', 'Fill in'],
  [{ cui: '18547291' }, 'cui', 'check digit'],
  [{ phone: '0800 123 456' }, 'phone', 'toll-free'],
  [{ categories: [] }, 'categories', 'at least one'],
  [{ description: 'a'.repeat(1501) }, 'description', 'Shorten'],
  ...[4, 101, 7.5, '', '7,5', null].map((radiusKm) => [{ radiusKm }, 'radiusKm', 'from 5 to 100']),
  [{ lat: 47.4979, lng: 19.0402 }, 'placeId', 'outside Romania'],
  [{ schedule: [monday('08:00', '08:00')] }, 'schedule[0].end', 'All day'],
  [{ schedule: [monday('24:00', '08:00')] }, 'schedule[0].start', 'Choose the start'],
  [{ schedule: [monday('08:00', '24:30')] }, 'schedule[0].end', 'Choose the start'],
  [{ schedule: [monday('08:00', '12:00'), monday('13:00', '18:00')] }, 'schedule', 'not valid'],
  [{ schedule: [null] }, 'schedule[0]', 'not valid'],
  [{ schedule: undefined }, 'schedule', 'not valid'],
  [{ inactiveFrom: TODAY }, 'inactiveUntil', 'Choose the day'],
  [{ inactiveUntil: TODAY }, 'inactiveFrom', 'Choose the day'],
  [{ inactiveFrom: TODAY, inactiveUntil: '2027-02-30' }, 'inactiveUntil', 'Choose the day'],
  [{ inactiveFrom: '2027-01-01', inactiveUntil: '2027-01-09' }, 'inactiveUntil', 'has passed'],
  [{ inactiveFrom: '2027-01-12', inactiveUntil: '2027-01-11' }, 'inactiveUntil', 'before the first'],
  [{ workPhotoKeys: [...'abcdefg'] }, 'workPhotoKeys', 'at most 6'],
])('%j is refused at %s', (change, path, words) => {
  expect(messagesFor({ ...profile, ...change })).toEqual({ [path]: expect.stringContaining(words) });
});

test('the set-up needs only a category and a place', () => {
  expect(messagesFor(inputOf(firstValues(user)))).toMatchObject({
    categories: 'Choose at least one category.',
    placeId: 'Choose the town or village.',
  });
  const { location } = valuesOf(profile, TODAY);
  expect(messagesFor(inputOf({ ...firstValues(user), categories: ['water'], location }))).toEqual({});
});

test('a profile passes through the editor unchanged, less any time away that has ended', () => {
  const full = sampleProfile(user, {
    isCompany: true,
    companyName: 'Termo Ardeal SRL',
    cui: 'RO18547290',
    photoKey: 'logo',
    workPhotoKeys: ['one', 'two'],
    authorisations: ['iscir'],
    takesEmergencies: true,
    worksOnHolidays: true,
    schedule: [monday('00:00', '24:00')],
    inactiveFrom: '2027-01-02',
    inactiveUntil: TODAY,
  });
  expect(full).toMatchObject(checkInput(profileSchema, inputOf(valuesOf(full, TODAY)), NOW));
  expect(valuesOf(full, '2027-01-11')).toMatchObject({ inactiveFrom: null, inactiveUntil: null });
});

test('the checklist asks only for what this installer can add', () => {
  const missing = (isCompany: boolean, withPhotos: boolean) =>
    profileChecklist({ ...profile, isCompany }, { withPhotos }).flatMap(({ step, isDone }) =>
      isDone ? [] : step,
    );
  expect(missing(true, true)).toEqual(['photo', 'workPhotos', 'cui']);
  expect(missing(false, false)).toEqual([]);
});
