import fc from 'fast-check';
import { lineField } from '@/domain/input/fields';
import { characterCount } from '@/utils/text';
const name = lineField({ min: 2, max: 5 });

test.each(['\u3164\u3164', '..', '\u2800 \u200d\ufe0f', '-_-', '\u115f\u1160', '\u0301\u0301', '+~='])(
  '%j is empty',
  (typed) => {
    expect(() => name.validateSync(typed)).toThrow('validation.required');
  },
);

test('a length counts characters as people see them', () => {
  const character = fc.constantFrom('a', 'ș', 's\u0326', '🔧', '👍🏽', '👨‍👩‍👧‍👦', '🇷🇴');
  fc.assert(
    fc.property(fc.array(character, { maxLength: 8 }), (typed) => {
      expect(characterCount(typed.join(''))).toBe(typed.length);
      expect(name.isValidSync(typed.join(''))).toBe(typed.length >= 2 && typed.length <= 5);
    }),
  );
});

test('a letter under a pile of marks is too long, and half an emoji is dropped', () => {
  expect(() => name.validateSync(`Ana${'\u0316'.repeat(500)}`)).toThrow('validation.tooLong');
  expect(name.validateSync('Ana\ud83d')).toBe('Ana');
});
