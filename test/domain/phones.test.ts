import fc from 'fast-check';
import world from 'libphonenumber-js/metadata.max.json';
import plan from '@/assets/phone-plan.json';
import { formatPhone, parsePhone } from '@/domain/input/phones';
import cases from '../fixtures/phones.json';

test.each(cases)('reads $typed as $kind', ({ typed, e164, kind }) => {
  expect(parsePhone(typed)).toEqual({ e164, kind });
});

test('a mobile is read whatever its prefix and separators', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '.', '-', '/', '\u00a0', '\u2013', '\u200e'), {
    minLength: 9,
    maxLength: 9,
  });
  fc.assert(
    fc.property(
      fc.stringMatching(/^7[2-7]\d{7}$/),
      fc.constantFrom('0', '+40', '0040', '+40 (0)'),
      separators,
      (digits, prefix, gaps) => {
        const typed = prefix + [...digits].map((digit, index) => gaps[index] + digit).join('');
        expect(parsePhone(typed)).toEqual({ e164: `+40${digits}`, kind: 'mobile' });
      },
    ),
  );
});

test('a number is shown in groups, and 112 as it is', () => {
  expect(formatPhone('+40722123456')).toBe('+40\u00a0722\u00a0123\u00a0456');
  expect(formatPhone('112')).toBe('112');
});

test("the bundled numbering plan is the installed library's (npm run generate:phone-plan)", () => {
  expect(plan.countries.RO).toEqual(world.countries.RO);
});

test("fault: a company's 037x number is a landline, and the service numbers filed with it are not", () => {
  expect(parsePhone('0372 123 456')).toEqual({ e164: '+40372123456', kind: 'landline' });
  expect(parsePhone('+40 374 123 456').kind).toBe('landline');
  expect(parsePhone('0805 123 456').e164).toBeNull();
});
