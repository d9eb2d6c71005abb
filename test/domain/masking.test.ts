import fc from 'fast-check';
import { shortName } from '@/domain/accounts/names';
import { CONTACT_KINDS, holdsContacts, MASK, maskContacts } from '@/domain/input/masking';
import { withoutDiacritics } from '@/utils/text';

const CONTACTS = [
  '0722123456',
  '0722 123 456',
  '0722.123.456',
  '0722-123-456',
  '0722 - 123 - 456',
  '0722/12.34.56',
  '07 22 12 34 56',
  '07.11.22.33.44',
  '0 7 2 2 1 2 3 4 5 6',
  '+40722123456',
  '+40 (0) 722 123 456',
  '+4 0722 123 456',
  '(+40) 722 123 456',
  '0040 722 123 456',
  '40722123456',
  '722 123 456',
  'O722 1O3 456',
  '(0264) 123 456',
  '021 312 34 56',
  '0364-123456',
  '+39 333 123 4567',
  '0049 151 23456789',
  'https://maps.app.goo.gl/abcd123',
  'https://www.google.ro/maps/@44.4268,26.1025,17z',
  'waze.com/ul/hu81v0',
  '44.4268, 26.1025',
  'maria.popescu@gmail.com',
  'Ștefan_77+casa@firma-mea.co.uk',
  'maria @ yahoo . com',
  'maria@yahoo,com',
  'maria@gmail',
  'maria(at)firma(dot)ro',
  'maria arond firma punct ro',
  'maria at gmail dot com',
  '０７２２１２３４５６',
  'zero șapte patru patru unu doi trei patru cinci șase',
  'ZERO SAPTE doi doi, unu doi trei, patru cinci sase',
  'zeroșaptedoidoi123456',
  '07 patru patru 123 456',
  'zero șapte sute patruzeci și patru, o sută douăzeci și trei, patru sute șase',
  'zero șapte douăzeci, doișpe, treizeci și patru, cinșpe',
  'oh seven double four one two three four five six',
  'Str. Teilor nr. 14, bl. M3, ap. 52',
  'Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52',
  'str teilor 14 bl m3 sc a ap 52',
  'STR. TEILOR NR. 14',
  'strada Ștefan cel Mare 7A',
  'strada mihai viteazu numărul 3',
  'strada florilor',
  'Bd. 1 Decembrie 1918 nr. 5',
  'B-dul Gen. I. Dragalina 20',
  'Calea Victoriei 120',
  'Șos. Pantelimon 243',
  'Aleea Băița',
  'Piața Unirii nr.1',
  'Intrarea Zorilor 2',
  'Mihai Eminescu nr. 5',
  'Teilor 14',
  '0744,123,456',
  'Teilor nr. 14',
  'Avram Iancu 14, bloc C, apartamentul 3',
  'bl. M3, ap. 52',
  'sat Feleacu nr. 312',
  'casa nr. 12',
  '14 Teilor Street',
];

test.each(CONTACTS)('%s is hidden', (contact) => {
  expect(maskContacts(`Mă găsiți la ${contact}, după 18.`)).toBe(`Mă găsiți la ${MASK}, după 18.`);
});

test.each([
  ['tel:0722123456.', `tel:${MASK}.`],
  ['Stau pe mihai viteazu 12', `Stau pe ${MASK}`],
  ['Adresa: Mihai Eminescu 14', `Adresa: ${MASK}`],
  ['Tel0722123456', `Tel${MASK}`],
  ['0722123456/0744123456', `${MASK}/${MASK}`],
  ['Eroare E10 0722 123 456', `Eroare E10 ${MASK}`],
  ['Seria 0722123456', `Seria ${MASK}`],
  ['Sunați (0722123456) azi', `Sunați (${MASK}) azi`],
  ['Din 07.01.2027 0722123456', `Din 07.01.2027 ${MASK}`],
])('only the number in "%s" is hidden', (text, masked) => {
  expect(maskContacts(text)).toBe(masked);
});

test.each([
  'Eroare E10, apoi F.28 și 501',
  'Vaillant VUW 246/5-3, piesa 0020039057',
  'Bosch 7736900123 sau 8 716 010 797',
  'Seria 0312345678, cod 722123456',
  'S/N 21184500100219610001005412N5',
  'Liber pe 07.01.2027 12:00 sau 02.03.2027 10.30',
  'Montată 15.07.2021 1200 lei, revizie 07/2024 1500 lei',
  'Între 07.01.27 09.00 și 2027-02-15 120000',
  'Acasă între 07:30-12:30 și 07.30 - 09.00',
  'Buget 1.200 - 1.500 lei, maximum 2 000',
  'Aparat de 12000 BTU, 230V @ 50Hz, 2 bar @ 60. Apoi scade',
  'Bought at emag.ro in 2020',
  'Apartament 2 camere, la etajul 4, într-un bloc cu 10 etaje',
  'Toată strada e fără curent de 2 ore',
  'Curge apă în stradă. Centrala are 3 ani',
  'Pe strada mea sunt 3 case',
  'STRADA ESTE INUNDATĂ',
  'La intrarea apei 2 bar, pe calea de evacuare 80 mm',
  'SOS Centrala nu pornește',
  'Eroarea nr. 14 pe Ariston 24, caloriferul nr. 2',
  'Stau la bloc. A picat siguranța',
  'Aduceți o scară 3 m',
  'Centrala Viessmann Vitodens 100 apartament 2 persoane',
  'boiler Tesy flat 50',
  'eroare SC 12',
  'Pe piata costa 300',
  'Am nevoie de scara 3m',
  'Interfon 2 fire defect',
  'bloc P+4',
  'Apartament 3 dormitoare',
  'strada aproximativ 20m',
  'Bloc 1980, țevi vechi',
  'Două sau trei prize, una nouă, cinci sute de lei',
  'Pe 07.01.2027 două trei ore',
])('"%s" stays as it is', (text) => {
  expect(maskContacts(text)).toBe(text);
});

test('no contact is passed over for lack of its sign', () => {
  const piece = fc
    .tuple(fc.constantFrom(...CONTACTS, 'Stau pe mihai viteazu 12', 'Adresa: Ion 1'), fc.nat(3), fc.nat(9))
    .map(([contact, from, more]) => contact.split(' ').slice(from, from + more + 1));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 3 }), (pieces) => {
      const text = withoutDiacritics(pieces.flat().join(' '));
      for (const { sign, pattern, isPrivate = () => true } of CONTACT_KINDS) {
        const isFound = [...text.matchAll(pattern())].some(
          ([found, harmless]) => !harmless && isPrivate(found),
        );
        if (isFound) expect(text).toMatch(sign);
      }
    }),
    { numRuns: 5000 },
  );
});

const typedMobile = fc
  .array(fc.tuple(fc.constantFrom('', '', ' ', '-'), fc.nat(9)), { minLength: 7, maxLength: 7 })
  .map((digits) => `072${digits.flat().join('')}`);

test('a mobile number is hidden however it is grouped', () => {
  fc.assert(
    fc.property(fc.constantFrom('', '+4', '004'), typedMobile, (prefix, mobile) => {
      expect(maskContacts(`Sunați la ${prefix}${mobile} seara`)).toBe(`Sunați la ${MASK} seara`);
    }),
  );
});

test('masked text is no longer than before, and has nothing left to hide', () => {
  const word = fc.oneof(
    typedMobile,
    fc.constantFrom('Str. Teilor nr. 14', 'ap 5', 'a@b.ro', 'E10', '200 lei', '07.01.2027', 'și'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const text = words.join(', ');
      expect(maskContacts(text).length).toBeLessThanOrEqual(text.length);
      expect(holdsContacts(maskContacts(text))).toBe(false);
    }),
  );
});

test.each([
  ['Suna:0744123456', `Suna:${MASK}`],
  ['Ana Pop 0744 123 456', 'Ana P.'],
  ['ana@gmail.com', MASK],
  ['Maria Popescu', 'Maria P.'],
])('a household named %s is shown as %s', (name, shown) => {
  expect(shortName(name)).toBe(shown);
});
