import fc from 'fast-check';
import { parseCui } from '@/domain/profiles/cui';

test.each(['18547290', 'CIF 18547290', 'cui: 18 547 290'])('%j is read as 18547290', (typed) =>
  expect(parseCui(typed)).toEqual({ code: '18547290' }),
);

test.each([
  'RO18547290',
  'ro 18 547 290',
  ' C.U.I.: RO 18.547.290\u200e',
  'RO-18547290',
  'Cod fiscal: Ro18547290',
])('fault: %j keeps the RO of a VAT payer', (typed) =>
  expect(parseCui(typed)).toEqual({ code: 'RO18547290' }),
);

test.each([
  ['18547291', 'checkDigit'],
  ['81547290', 'checkDigit'],
  ['J12/345/2020', 'characters'],
  ['1854729O', 'characters'],
  ['DE18547290', 'characters'],
  ['RORO18547290', 'characters'],
  ['RO18547291', 'checkDigit'],
  ['RO1800101120011', 'personalNumber'],
  ['RO', 'length'],
  ['0', 'length'],
  ['00000000', 'length'],
  ['18547290123', 'length'],
  ['1800101120011', 'personalNumber'],
])('%j is refused: %s', (typed, fault) => expect(parseCui(typed)).toEqual({ code: null, fault }));

test('exactly one check digit fits any code', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), (body) => {
      expect([...'0123456789'].filter((digit) => parseCui(`${body}${digit}`).code)).toHaveLength(1);
    }),
  );
});
