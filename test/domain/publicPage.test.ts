import fc from 'fast-check';
import { sampleReview } from '@/dev/sampleDocuments';
import { shortName } from '@/domain/accounts/names';
import { trackRecordText } from '@/domain/profiles/words';
import { pageReviewsOf } from '@/domain/reviews/pageReviews';
import { translatorFor } from '@/locales';

const initialsOf = (name: string) =>
  pageReviewsOf([sampleReview('ioan', { authorName: shortName(name) })])[0].initials;

test.each([
  ['Andreea Popescu', 'A. P.'],
  ['ștefan', 'Ș.'],
  ['Ion Vasile Țurcanu', 'I. Ț.'],
  ['Ana-Maria Popescu', 'A. P.'],
])('%s reviews in public as %s', (name, initials) => expect(initialsOf(name)).toBe(initials));

test('no name gives the page more than two initials', () => {
  const word = fc.stringMatching(/^[a-zA-ZăâîșțĂÂÎȘȚ][a-zăâîșț'.-]{0,9}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), (words) => {
      expect(initialsOf(words.join(' '))).toMatch(/^\S\.( \S\.)?$/u);
    }),
  );
});

test.each([
  [0, '1 min', 'în 1 min'],
  [15, '15 min', 'în 15 min'],
  [60, 'an hour', 'într-o oră'],
  [61, '2 hours', 'în 2 ore'],
  [1440, '24 hours', 'în 24 de ore'],
  [1441, '2 days', 'în 2 zile'],
])('an answer after %i minutes is within %s', (answerMinutes, english, romanian) => {
  const profile = { trackRecord: { answerMinutes, keptPercent: null } };
  expect(trackRecordText(profile, translatorFor('en'))).toEqual({
    answers: `Usually answers within ${english}`,
    kept: null,
  });
  expect(trackRecordText(profile, translatorFor('ro')).answers).toBe(`Răspunde de obicei ${romanian}`);
});

test('a share of none kept is shown, and no record is not', () => {
  const t = translatorFor('en');
  expect(trackRecordText({ trackRecord: { answerMinutes: null, keptPercent: 0 } }, t)).toEqual({
    answers: null,
    kept: 'Kept 0% of visits',
  });
  expect(trackRecordText({}, t)).toEqual({ answers: null, kept: null });
});
