import fc from 'fast-check';
import { ratingFrom, STARS } from '@/domain/reviews/ratings';
import { isEditableAt } from '@/domain/reviews/schema';

const someStars = fc.array(fc.constantFrom(...STARS), { minLength: 1, maxLength: 400, size: 'max' });
const ratingOf = (given: number[]) =>
  ratingFrom(STARS.map((stars) => given.filter((one) => one === stars).length));

test('87 stars over 20 reviews is 4.4, and no reviews are 0', () => {
  expect(ratingFrom([0, 0, 0, 13, 7])).toEqual({ ratingAvg: 4.4, ratingCount: 20 });
  expect(ratingOf([])).toEqual({ ratingAvg: 0, ratingCount: 0 });
});

test('the average is the mean to one decimal, halves up, as whole numbers work it out', () => {
  fc.assert(
    fc.property(someStars, (given) => {
      const [sum, count] = [BigInt(given.reduce((a, b) => a + b, 0)), BigInt(given.length)];
      const tenths = (20n * sum + count) / (2n * count);
      expect(ratingOf(given)).toEqual({ ratingAvg: Number(tenths) / 10, ratingCount: given.length });
    }),
  );
});

test('five stars never lower a rating, and one star never raises it', () => {
  fc.assert(
    fc.property(someStars, (given) => {
      expect(ratingOf([...given, 5]).ratingAvg).toBeGreaterThanOrEqual(ratingOf(given).ratingAvg);
      expect(ratingOf([...given, 1]).ratingAvg).toBeLessThanOrEqual(ratingOf(given).ratingAvg);
    }),
  );
});

test('a review can be edited for exactly 14 days, across a clock change too', () => {
  const review = { createdAt: new Date('2027-03-20T10:00:00Z') };
  expect(isEditableAt(review, new Date('2027-04-03T10:00:00Z'))).toBe(true);
  expect(isEditableAt(review, new Date('2027-04-03T10:00:01Z'))).toBe(false);
});
