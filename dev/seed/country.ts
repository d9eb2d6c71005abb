import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { BulkWriter } from 'firebase-admin/firestore';
import { CATEGORIES } from '@/constants/categories';
import { shortName } from '@/domain/accounts/names';
import { servicesIn } from '@/domain/services/choice';
import { contactRef, table } from '@/functions/src/platform/collections';
import type { Category } from '@/types/category';
import type { InstallerProfile, WeeklySlot } from '@/types/installer';
import type { Place } from '@/types/place';
import type { ServiceRequest } from '@/types/request';
import type { Role, User } from '@/types/user';
import { shiftDay, wallClock } from '@/utils/romanianTime';
import type { Random } from '../random';
import {
  daysFromNow,
  sampleContact,
  sampleProfile,
  sampleRequest,
  sampleReview,
  sampleUser,
} from '../sampleDocuments';
import { MEN, REVIEW_TEXTS, SURNAMES, TRADES, WOMEN } from './words';

const COMMONEST_FIRST: Category[] = [
  'thermal',
  'thermal',
  'sanitary',
  'electrical',
  'electrical',
  ...CATEGORIES,
];

function week(days: number, start: string, end: string): WeeklySlot[] {
  return Array.from({ length: days }, (_, index) => ({ weekday: index + 1, start, end }));
}

const SCHEDULES = [
  week(5, '08:00', '17:00'),
  week(5, '09:00', '18:00'),
  [...week(5, '08:00', '18:00'), { weekday: 6, start: '09:00', end: '14:00' }],
  week(6, '07:00', '20:00'),
  week(7, '08:00', '22:00'),
  week(7, '00:00', '24:00'),
];

/** Makes up the people, profiles, reviews and open jobs that fill the map. */
export class Country {
  constructor(
    private readonly random: Random,
    private readonly writer: BulkWriter,
  ) {}

  addPerson(role: Role): User {
    const { random } = this;
    const displayName = `${random.pick(random.chance(role === 'installer' ? 0.95 : 0.4) ? MEN : WOMEN)} ${random.pick(SURNAMES)}`;
    const user = sampleUser({ role, displayName, phone: `+4070000${random.between(1000, 9999)}` });
    void this.writer.set(table('users').doc(user.id), user);
    return user;
  }

  addInstaller(
    user: User,
    place: Place,
    reviewers: User[],
    fields: Partial<InstallerProfile> = {},
  ): InstallerProfile {
    const { random } = this;
    const categories = fields.categories ?? [
      ...new Set(Array.from({ length: random.between(1, 3) }, () => random.pick(COMMONEST_FIRST))),
    ];
    const trades = categories.map((category) => TRADES[category]);
    const isCompany = random.chance(0.35);
    const today = wallClock(new Date()).day;
    const profile = sampleProfile(user, {
      ...random.pointIn(place),
      ...(random.chance(0.02) && {
        inactiveFrom: today,
        inactiveUntil: shiftDay(today, random.between(2, 14)),
      }),
      isCompany,
      companyName: isCompany
        ? `${random.pick(random.pick(trades).brands)} ${random.pick(SURNAMES)} SRL`
        : null,
      categories,
      services: servicesIn(categories).filter(() => random.chance(0.6)),
      authorisations: [
        ...new Set(
          trades.flatMap(({ authorisation }) => (authorisation && random.chance(0.5) ? [authorisation] : [])),
        ),
      ],
      description: `${trades.map(({ about }) => about).join(' ')} Experiență de ${random.between(3, 19)} ani.`,
      radiusKm: random.pick(place.population > 50_000 ? [10, 15, 25, 30, 50] : [25, 30, 50, 60, 100]),
      schedule: random.pick(SCHEDULES),
      takesEmergencies: random.chance(0.3),
      starCounts: this.addReviews(user.id, reviewers),
      completedJobs: Math.round(reviewers.length * 1.4),
      ...fields,
    });
    void this.writer.set(table('installers').doc(user.id), profile);
    return profile;
  }

  addRequest(
    household: User,
    place: Place,
    fields: Partial<ServiceRequest & { category: Category }> = {},
  ): ServiceRequest {
    const { random } = this;
    const category = fields.category ?? random.pick(COMMONEST_FIRST);
    const [title, description] = random.pick(TRADES[category].jobs);
    const days = random.between(1, 21);
    const request = sampleRequest(household, {
      ...random.pointIn(place),
      ...{ category, title, description },
      windowStart: daysFromNow(days, random.pick(['08:00', '09:00', '10:00'])),
      windowEnd: daysFromNow(days, random.pick(['12:00', '16:00', '19:00'])),
      createdAt: subMinutes(new Date(), random.between(20, 4000)),
      ...fields,
    });
    void this.writer.set(table('requests').doc(request.id), request);
    const address = `Str. ${random.pick(['Teilor', 'Morii', 'Gării', 'Florilor', 'Libertății'])} nr. ${random.between(1, 90)}`;
    void this.writer.set(contactRef(request.id), sampleContact(household, request, { address }));
    return request;
  }

  /** One from each reviewer. Returns how many have one star, two stars and so on. */
  private addReviews(installerId: string, reviewers: User[]): number[] {
    const { random } = this;
    const usualStars = random.pick([
      [5, 5, 5, 5, 5, 5, 4],
      [5, 5, 5, 5, 4, 4, 4, 3],
      [5, 5, 5, 4, 4, 4, 3, 2, 1],
    ]);
    const given = reviewers.map(({ id, displayName }) => {
      const stars = random.pick(usualStars);
      const createdAt = subHours(new Date(), random.between(48, 15_000));
      const reply =
        stars < 3 && random.chance(0.6)
          ? { text: 'Îmi pare rău. Sunați-mă și revin fără alt cost.', createdAt }
          : null;
      const text = random.pick(REVIEW_TEXTS[stars - 1] ?? []);
      const review = sampleReview(installerId, {
        householdId: id,
        authorName: shortName(displayName),
        stars,
        text,
        reply,
        createdAt,
      });
      void this.writer.set(table('reviews').doc(review.id), review);
      return stars;
    });
    return [1, 2, 3, 4, 5].map((stars) => given.filter((other) => other === stars).length);
  }
}
