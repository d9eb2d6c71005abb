import { OLDEST_APP_VERSION } from '@/constants/app';
import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { decodeRow, encodeRow } from '@/domain/directory/rows';
import { isOlderVersion } from '@/domain/storage/versions';
import { version } from '@/package.json';
test.each([
  ['thermal', 1],
  ['sanitary', 2],
  ['ventilation', 4],
  ['water', 8],
  ['electrical', 16],
  ['renewable', 32],
  ['post_install_repair', 64],
] as const)('%s is stored as bit %i, and an unknown bit beside it is ignored', (category, bit) => {
  const packed = JSON.parse(encodeRow(sampleProfile(sampleUser(), { categories: [category] })));
  expect(packed[4]).toBe(bit);
  expect(decodeRow('id', JSON.stringify(packed.with(4, bit + 1024))).categories).toEqual([category]);
});

test.each([
  ['1.0.0', '2.0.0', true],
  ['2.9.0', '2.10.0', true],
  ['2.0.0', '2.0.0', false],
  ['10.0.0', '9.9.9', false],
])('version %s is older than %s: %s', (version, than, isOlder) => {
  expect(isOlderVersion(version, than)).toBe(isOlder);
});

test('this version is one that its own server supports', () => {
  expect(isOlderVersion(version, OLDEST_APP_VERSION)).toBe(false);
});
