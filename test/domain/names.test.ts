import { initials } from '@/domain/accounts/names';

test.each([
  ['Ioan Mureșan', 'IM'],
  ['Pop & Fiii SRL', 'PF'],
  ['Instalații și Automatizări', 'IA'],
  ['ștefan', 'Ș'],
])('the initials of %s are %s', (name, letters) => {
  expect(initials(name)).toBe(letters);
});
