import fc from 'fast-check';
import { checkInput } from '@/domain/input/fields';
import { decisionSchema, reportSchema } from '@/domain/moderation/schema';
import { nameWordsOf, wordsOf } from '@/domain/moderation/nameWords';
import { reasonForReader } from '@/domain/moderation/reasons';
import { describeProblem, problemsOf } from '@/domain/input/problems';
import { byVersion, contentBy } from '@/domain/moderation/content';
import { withoutDiacritics } from '@/utils/text';
import { translatorFor } from '@/locales';

const target = { kind: 'review', id: 'abc' };

function problemsWith(schema, input: object) {
  try {
    checkInput(schema, input, new Date());
    return [];
  } catch (error) {
    return Object.entries(problemsOf(error))
      .map(([field, text]) => `${field}: ${describeProblem(text, translatorFor('en'))}`)
      .sort();
  }
}

test.each([
  [{ target, reason: 'spam' }, []],
  [{ target }, ['reason: Choose a reason.']],
  [{ target, reason: 'other', details: ' \n ' }, ['details: Tell us what is wrong.']],
  [{ target, reason: 'spam', details: 'a'.repeat(501) }, ['details: Shorten this by one character.']],
  [
    { target: { kind: 'request', id: 'abc/private/contact' }, reason: 'spam' },
    ['target.id: This value is not valid.'],
  ],
])('report %# names its problems', (input, problems) => {
  expect(problemsWith(reportSchema, input)).toEqual(problems);
});

test('a decision needs an action and a reason', () => {
  expect(problemsWith(decisionSchema, { id: 'one', target, reason: '  ' })).toEqual([
    'action: Choose a decision.',
    'reason: Fill in this field.',
  ]);
});

test('a profile is found by any word of its names, in any case and without diacritics', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abnȘșȚțăâîÁő'), minLength: 1 });
  fc.assert(
    fc.property(word, word, word, (first, last, company) => {
      const stored = nameWordsOf({ displayName: `${first}-${last}`, companyName: `${company} S.R.L.` });
      const typed = [first, last, company].map((name) => wordsOf(withoutDiacritics(name).toUpperCase())[0]);
      expect(stored).toEqual(expect.arrayContaining(typed));
    }),
  );
});

test('each report is shown once, under the version that it reported', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('rude', 'ruder', '')), (texts) => {
      const versions = [
        ...byVersion(texts.map((text) => ({ content: contentBy('Ana', { text }) }))).values(),
      ];
      expect(versions.map(({ content, reports }) => [content.text, reports.length])).toEqual(
        [...new Set(texts)].map((text) => [text, texts.filter((other) => other === text).length]),
      );
    }),
  );
});

test('a ready-made reason is read in the reader’s language, and the moderator’s own words as written', () => {
  const english =
    'Advertising and unrelated content are not allowed. Al treilea anunț. The photo cannot be read.';
  const romanian = reasonForReader(english, translatorFor('ro'));

  expect(romanian).toBe(
    'Reclamele și conținutul fără legătură cu lucrarea nu sunt permise. Al treilea anunț. Fotografia nu se poate citi.',
  );
  expect(reasonForReader(romanian, translatorFor('ro'))).toBe(romanian);
  expect(reasonForReader(romanian, translatorFor('en'))).toBe(english);
});
