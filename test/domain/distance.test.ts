import fc from 'fast-check';
import { approximatePoint, distanceKm, exactKm } from '@/domain/places/distance';
import cases from '../fixtures/distances.json';

test.each(cases)('$from.name to $to.name is $kmRounded km', ({ from, to, km, kmRounded }) => {
  expect(exactKm(from, to)).toBeCloseTo(km, 5);
  expect(distanceKm(from, to)).toBe(kmRounded);
});

test('the approximate point is never more than 0.7 km from the home', () => {
  const home = fc.record({
    lat: fc.double({ min: 43.6, max: 48.3, noNaN: true }),
    lng: fc.double({ min: 20.2, max: 29.8, noNaN: true }),
  });
  fc.assert(fc.property(home, (point) => exactKm(point, approximatePoint(point)) <= 0.7));
});
