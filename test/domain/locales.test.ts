import { translatorFor } from '@/locales';
import { en } from '@/locales/en';
import { ro } from '@/locales/ro';
import { formatterFor } from '@/domain/wording/format';

function strings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : strings(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(tree: object) {
  const plain = strings(tree).filter(([key]) => !/_(one|few)$/.test(key));
  return Object.fromEntries(plain.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));
}

test('both languages have the same keys and placeholders', () => {
  expect(placeholdersByKey(en)).toEqual(placeholdersByKey(ro));
});

test.each([
  ['Romanian', ro, ['one', 'few', 'other']],
  ['English', en, ['one', 'other']],
])('every %s plural has all its forms', (_, tree, forms) => {
  const keys = strings(tree).map(([key]) => key);
  const needed = keys
    .filter((key) => /_(one|few|other)$/.test(key))
    .flatMap((key) => forms.map((form) => key.replace(/[a-z]+$/, form)));
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});

test('Romanian uses comma-below letters', () => {
  expect(strings(ro).filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});

test('Romanian counts take "de" from twenty, and decimals a comma', () => {
  const reviews = [1, 2, 20, 101].map((count) => translatorFor('ro')('rating.reviews', { count }));
  expect(reviews).toEqual(['1 recenzie', '2 recenzii', '20 de recenzii', '101 recenzii']);
  const format = formatterFor('ro', new Date('2027-01-07T12:20Z'));
  expect(format.age(new Date('2027-01-07T12:00Z'))).toBe('acum 20 de minute');
  expect(format.distance(2.5)).toBe('2,5\u00a0km');
});

test('a Romanian month takes a stop only where it is shortened', () => {
  const days = ['2027-01-16', '2027-05-15', '2026-09-05'];
  const now = new Date('2027-01-07T12:20Z');
  expect(days.map(formatterFor('ro', now).day)).toEqual([
    'Sâmbătă, 16 ian.',
    'Sâmbătă, 15 mai',
    '5 sep. 2026',
  ]);
  expect(formatterFor('en', now).day(days[0])).toBe('Saturday, 16 Jan');
});
