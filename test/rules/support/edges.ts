import { collectionGroup, getDocs, limit, query, where } from 'firebase/firestore/lite';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { MAX_LIST_SIZE, TEXT_LENGTH } from '@/constants/limits';
import { getting, listing, tokenOf, writing, type Attempt, type Check } from './check';
import { favourite, rowsOf, type Row } from './paths';
import type { Member, World } from './world';

/** What confers standing today, and what a paid feature would be called. */
const PRIVILEGES = {
  role: 'installer',
  moderator: true,
  featured: true,
  plan: 'pro',
  ratingAvg: 4.9,
  ratingCount: 99,
  hidden: false,
  isShutOut: false,
  sessions: { epoch: 0, keptDevice: null },
  seenUntil: { iscir: '2099-01-01' },
};

const WRITABLE: Record<string, string[]> = {
  'a user': ['displayName', 'language', 'alerts'],
  'a favourite': ['list'],
  'a notification': ['read'],
};

/** What the matrix leaves open: which fields and values may be written, and how much may be listed. */
export function edgeChecks(world: World): Record<string, Check[]> {
  const { owner, otherHousehold, applicant, otherInstaller, acceptedInstaller } = world.people;
  const rows = rowsOf(world);
  const check = (allowed: boolean, name: string, attempt: Attempt, by: Member = 'owner'): Check => ({
    ...attempt,
    name,
    allowed,
    token: tokenOf(world.people[by]),
  });
  const writes = (allowed: boolean, path: string, changes: object[], by?: Member) =>
    changes.map((change) => check(allowed, `${path} ← ${JSON.stringify(change)}`, writing(path, change), by));
  const privileges = Object.entries(PRIVILEGES).map(([field, value]) => ({ [field]: value }));
  const named = (...names: unknown[]) => names.map((displayName) => ({ displayName }));
  const user = rows['a user'].path;
  const saved = rows['a favourite'].path;
  const fresh = favourite(owner.id, otherInstaller.id);
  const { list: _, ...withoutList } = fresh.document;
  const badLists = ['', ' ', 'a'.repeat(41), 'a\nb', 7, ['a']].map((list) => ({ list }));
  const creating = ({ path, document }: typeof fresh) => writing(path, document);

  const otherFields = (title: string, { path, document = world.documents[path]!, change }: Row) => {
    const locked = Object.keys(document).filter((field) => !WRITABLE[title].includes(field));
    const changes = [...privileges, ...locked.map((field) => ({ [field]: 'changed' }))];
    return writes(
      false,
      path,
      changes.map((extra) => ({ ...change, ...extra })),
    );
  };

  return {
    'no field outside the allowed lists can be written': [
      ...Object.keys(WRITABLE).flatMap((title) => otherFields(title, rows[title])),
      ...writes(
        false,
        fresh.path,
        privileges.map((extra) => ({ ...fresh.document, ...extra })),
      ),
      ...(['hiddenInstaller', 'moderator'] as const).flatMap((by) =>
        writes(false, rows['a hidden profile'].path, privileges, by),
      ),
      ...(['owner', 'moderator'] as const).flatMap((by) =>
        writes(false, `reviews/${world.hiddenReviewId}`, privileges, by),
      ),
    ],
    'a user’s own fields take only well-formed values': [
      ...writes(true, user, [
        ...named('Io', `A${'👍🏽'.repeat(TEXT_LENGTH.name.max - 1)}`, 'ș'.repeat(TEXT_LENGTH.name.max)),
        { language: 'en' },
        { alerts: { ...DEFAULT_ALERTS, sms: false } },
      ]),
      ...writes(false, user, [
        ...named(
          'I',
          'a'.repeat(TEXT_LENGTH.name.max + 1),
          ' Ana',
          '..',
          '\u3164\u3164',
          'Ana\nPop',
          'Ana\u202ePop',
          42,
          null,
        ),
        { language: 'de' },
        { alerts: null },
        { alerts: { ...DEFAULT_ALERTS, moderator: true } },
        ...Object.keys(DEFAULT_ALERTS).map((channel) => ({
          alerts: { ...DEFAULT_ALERTS, [channel]: 'yes' },
        })),
      ]),
      ...writes(false, rows['a notification'].path, [{ read: 'yes' }]),
    ],
    'a favourite is a household’s, of a real installer, dated by the server': [
      ...writes(true, fresh.path, [withoutList, { ...fresh.document, list: 'A' }]),
      ...writes(true, saved, [{ list: 'ț'.repeat(40) }, { list: null }]),
      ...writes(false, saved, badLists),
      ...writes(
        false,
        fresh.path,
        [
          ...badLists,
          { createdAt: new Date(0) },
          { householdId: otherHousehold.id },
          { installerId: acceptedInstaller.id },
          { installer: null },
        ].map((fault) => ({ ...fresh.document, ...fault })),
      ),
      check(false, 'of nobody', creating(favourite(owner.id, 'nobody'))),
      check(false, 'by an installer', creating(favourite(applicant.id, otherInstaller.id)), 'applicant'),
    ],
    'no list can be read without a limit, or past it': Object.entries(rows).flatMap(([title, row]) =>
      row.list
        ? [null, (row.maxListed ?? MAX_LIST_SIZE) + 1].map((size) =>
            check(false, `${title}, limit ${size}`, listing(row, size), row.list![0]),
          )
        : [],
    ),
    'a blocked installer can neither get nor list a household’s request': [
      getting(world.requests.open.path),
      listing(rows['an open request'], 1),
    ].map((attempt, index) => ({
      ...check(false, ['get', 'list'][index], attempt),
      token: tokenOf(world.blocked),
    })),

    'after a sign-out elsewhere, only the kept device and later sign-ins count': (
      [
        [false, {}],
        [false, { epoch: 1, device: 'lost' }],
        [true, { epoch: 1, device: 'kept' }],
        [true, { epoch: 2, device: 'later' }],
      ] as const
    ).flatMap(([allowed, claims]) =>
      [`users/${world.wary.id}`, rows['a tile'].path].map((path) => ({
        ...check(allowed, `${path} with ${JSON.stringify(claims)}`, getting(path)),
        token: { ...tokenOf(world.wary), ...claims },
      })),
    ),

    'addresses cannot be gathered across requests': [
      check(false, 'collection group', {
        path: world.requests.open.contactPath,
        run: (client) =>
          getDocs(query(collectionGroup(client, 'private'), where('householdId', '==', owner.id), limit(1))),
      }),
    ],
    'a token with the other role opens nothing': (['a notification', 'a tile'] as const).map((title) => ({
      ...check(false, title, listing(rows[title], 1)),
      token: { uid: owner.id, role: 'installer' },
    })),
  };
}
