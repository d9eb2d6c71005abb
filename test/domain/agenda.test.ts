import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { AGENDA_LIMITS } from '@/constants/agenda';
import { sampleApplication, sampleProfile, sampleRequest, sampleUser } from '@/dev/sampleDocuments';
import { changedAgenda, emptyAgenda } from '@/domain/agenda/changes';
import { agendaStep, LOOSE_PAGES, openingPage, rowsOn, weekOf, wholeDays } from '@/domain/agenda/days';
import { agendaChangeSchema } from '@/domain/agenda/schema';
import { displacedBy, obstacleAmong, spansOverlap, visitSpan } from '@/domain/agenda/workload';
import { checkInput } from '@/domain/input/fields';
import { describeProblem, problemsOf } from '@/domain/input/problems';
import { plannedVisit } from '@/domain/lifecycle/timers';
import { clashAt, clashWords, EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { translatorFor } from '@/locales';
import { instantAt, shiftDay } from '@/utils/romanianTime';

const DAY = '2027-01-11';
const t = translatorFor('en');
const hour = (hours: number) => addHours(instantAt(DAY, '00:00'), hours);
const NOW = hour(6);
const team = (size: number) => range(size).map((index) => ({ id: `t${index}`, name: `Name ${index}` }));
const entry = (from: number, until: number, fields = {}) => ({
  id: `${from}-${until}`,
  kind: 'appointment' as const,
  title: 'Tap',
  address: '',
  phone: null,
  technicianId: null,
  start: hour(from),
  end: hour(until),
  ...fields,
});
const offer = (at: number, fields = {}) =>
  sampleApplication(
    sampleProfile(sampleUser()),
    sampleRequest(sampleUser(), { windowStart: hour(8), windowEnd: hour(20) }),
    { proposedAt: hour(at), ...fields },
  );
const visit = (at: number | null, fields = {}) =>
  offer(at ?? 9, {
    status: 'accepted',
    visit: { ...plannedVisit(at === null ? null : hour(at), hour(20), NOW), ...fields },
  });

describe('who is free', () => {
  const claims = fc.array(
    fc
      .tuple(
        fc.integer({ min: 7, max: 14 }),
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom(null, 't0', 't1', 't2'),
        fc.uuid(),
      )
      .map(([from, hours, technicianId, id]) => entry(from, from + hours, { technicianId, id })),
    { maxLength: 5 },
  );

  /** Tries every way to hand out what has no technician yet. */
  function canBeStaffed(open, given, people: string[]): boolean {
    if (open.length === 0) return true;
    const [first, ...rest] = open;
    return people.some(
      (technicianId) =>
        (first.technicianId ?? technicianId) === technicianId &&
        !given.some((other) => other.technicianId === technicianId && spansOverlap(other, first)) &&
        canBeStaffed(rest, [...given, { ...first, technicianId }], people),
    );
  }

  test('there is no warning while the day can be staffed, and always one for a technician booked twice', () => {
    fc.assert(
      fc.property(claims, fc.constantFrom(null, 't0'), (others, technicianId) => {
        const wanted = entry(10, 12, { technicianId });
        const obstacle = obstacleAmong(others, wanted, team(3));
        if (canBeStaffed([wanted, ...others], [], ['t0', 't1', 't2'])) expect(obstacle).toBeNull();
        if (
          others.some(
            (other) => technicianId && other.technicianId === technicianId && spansOverlap(other, wanted),
          )
        )
          expect(obstacle.busy).toEqual(team(1)[0]);
      }),
    );
  });

  test('someone who works alone clashes with whatever overlaps', () => {
    fc.assert(
      fc.property(claims, (others) => {
        const isOverlapped = others.some(({ start, end }) => start < hour(12) && end > hour(10));
        expect(obstacleAmong(others, entry(10, 12), []) !== null).toBe(isOverlapped);
      }),
    );
  });

  const off = { kind: 'time_off' };
  test.each([
    ['five of six busy', 6, { applications: range(5).map(() => visit(10)) }, null],
    ['six of six', 6, { applications: range(6).map(() => visit(10)) }, /^All your technicians/],
    [
      'the sixth on offer',
      6,
      { applications: [...range(5).map(() => visit(10)), offer(10)] },
      /offered this time/,
    ],
    ['two that one person can keep', 2, { applications: [visit(9), visit(11)] }, null],
    [
      'each busy for half of it',
      2,
      { entries: [entry(9, 11, { technicianId: 't0' }), entry(11, 13, { technicianId: 't1' })] },
      /^All/,
    ],
    ['one of two away', 2, { entries: [entry(0, 24, { ...off, technicianId: 't0' })] }, null],
    [
      'the one who goes away',
      2,
      { technicianId: 't0', entries: [entry(0, 24, { ...off, technicianId: 't0' })] },
      /^Name 0 has/,
    ],
    ['everyone away', 6, { entries: [entry(0, 24, off)] }, /time off/],
  ])('%s', (_, size, fields, words) => {
    const clash = clashAt({ ...EMPTY_DIARY, technicians: team(size), ...fields }, hour(10), NOW);
    expect(clash && clashWords(clash, t)).toEqual(words && expect.stringMatching(words));
  });

  test('suggested times keep clear of appointments and time off, and of the time being moved', () => {
    fc.assert(
      fc.property(claims, (appointments) => {
        const entries = [...appointments, entry(24, 48, off)];
        const wanted = { windowStart: hour(8), windowEnd: hour(68), awayFrom: hour(58) };
        const times = suggestedTimes(wanted, { ...EMPTY_DIARY, entries }, NOW);
        const avoided = [...entries, visitSpan(hour(58))];
        expect(times.length).toBeGreaterThan(0);
        expect(times.filter((time) => avoided.some((one) => spansOverlap(one, visitSpan(time))))).toEqual([]);
      }),
    );
  });

  test("a technician's time off displaces only their own jobs", () => {
    const entries = [
      entry(9, 10, { technicianId: 't0' }),
      entry(11, 12, { technicianId: 't1' }),
      entry(13, 14),
    ];
    const workload = { technicians: team(2), entries, applications: [] };
    expect(displacedBy(entry(0, 24, { ...off, technicianId: 't0' }), workload)).toEqual([entries[0]]);
    expect(displacedBy(entry(0, 24, off), workload)).toEqual(entries);
  });
});

describe('changes', () => {
  const saving = (fields = {}) =>
    JSON.parse(JSON.stringify({ action: 'save_entry', ...entry(9, 11), id: 'new', ...fields }));
  const after = (fields: object, change) =>
    changedAgenda({ ...emptyAgenda('me'), ...fields }, change, { isCompany: true }, NOW);

  test.each([
    [{ title: '  ' }, 'title', /required|fill/i],
    [{ end: hour(9) }, 'end', /after the start/],
    [{ start: hour(-800), end: hour(-790) }, 'end', /last 30 days/],
    [{ end: hour(24 * 367) }, 'end', /365 days/],
    [{ start: 'tomorrow' }, 'start', /./],
    [{ phone: '0722' }, 'phone', /number/],
  ])('%j is refused beside its field', (fields, field, words) => {
    expect.assertions(1);
    try {
      checkInput(agendaChangeSchema, saving(fields), NOW);
    } catch (error) {
      expect(describeProblem(problemsOf(error)[field], t)).toMatch(words);
    }
  });

  test.each([
    [' ', null],
    ['0722.000.333', '+40722000333'],
    ['0039 347 123 4567', '+393471234567'],
  ])('the number %j is kept as %j', (phone, kept) => {
    expect(checkInput(agendaChangeSchema, saving({ phone }), NOW).phone).toBe(kept);
  });

  test('old entries go, past ones make room, and only future ones fill the agenda', () => {
    const ahead = (count: number) => range(count).map((index) => entry(100 + index, 101 + index));
    const [old, older, recent] = [entry(-800, -799), entry(-50, -49), entry(-5, -4)];
    const past = ({ entries }) => entries.filter(({ end }) => end < NOW);
    expect(past(after({ entries: [old, older, recent] }, saving()))).toEqual([older, recent]);
    expect(past(after({ entries: [older, recent, ...ahead(AGENDA_LIMITS.entries - 2)] }, saving()))).toEqual([
      recent,
    ]);
    const full = { entries: ahead(AGENDA_LIMITS.entries) };
    expect(after(full, saving())).toBe('agenda_full');
    expect(after(full, saving({ id: '100-101' })).entries).toHaveLength(AGENDA_LIMITS.entries);
  });

  test('a full team can be renamed but not added to', () => {
    const full = { technicians: team(AGENDA_LIMITS.technicians) };
    expect(after(full, { action: 'save_technician', id: 'new', name: 'Dan' })).toBe('too_many_technicians');
    expect(after(full, { action: 'save_technician', id: 't0', name: 'Dan' }).technicians[0].name).toBe('Dan');
  });

  test("a removed technician's appointments stay, and their time off does not become everyone's", () => {
    const entries = [
      entry(9, 11, { technicianId: 't0' }),
      entry(24, 48, { kind: 'time_off', technicianId: 't0' }),
    ];
    expect(
      after({ technicians: team(2), entries }, { action: 'remove_technician', id: 't0' }).entries,
    ).toEqual([entry(9, 11)]);
  });
});

describe('pages', () => {
  test('every visit is on a page from today on, or among the loose ends, and the agenda never opens empty', () => {
    fc.assert(
      fc.property(
        fc.option(fc.integer({ min: -300, max: 200 })),
        fc.integer({ min: 0, max: 23 }),
        (at, hours) => {
          const plans = { visits: [visit(at)], entries: [] };
          const pages = [
            ...range(10).map((days) => ({ day: shiftDay(DAY, days) })),
            ...LOOSE_PAGES.map((loose) => ({ loose })),
          ];
          expect(pages.flatMap((page) => rowsOn(page, plans, hour(hours)))).toContain(plans.visits[0]);
          expect(rowsOn(openingPage(plans, hour(hours)), plans, hour(hours))).toEqual(plans.visits);
        },
      ),
      // A visit that began before midnight and is not over.
      { examples: [[-1, 0]] },
    );
  });

  test('weeks start on Monday, and a day off is one day when the clocks change', () => {
    const week = weekOf('2027-03-28');
    const plans = { visits: [], entries: [entry(0, 0, wholeDays('2027-03-28', '2027-03-28'))] };
    expect([week[0], week[6]]).toEqual(['2027-03-22', '2027-03-28']);
    expect([...week, '2027-03-29'].filter((day) => rowsOn({ day }, plans, NOW).length > 0)).toEqual([
      '2027-03-28',
    ]);
  });

  test.each([
    ['propose', true, visit(null), false],
    ['answer', true, visit(15, { proposal: { at: hour(17), by: 'household' } }), true],
    ['assign', true, visit(15), true],
    ['on_my_way', false, visit(15, { technician: team(1)[0] }), true],
    ['propose', false, visit(100), false],
    ['on_my_way', true, visit(8), false],
    ['done', true, visit(7, { arrivesAt: hour(7) }), true],
    ['done', true, visit(1), false],
  ])('the next step is %s (due: %s)', (step, isDue, booking, hasTeam) => {
    expect(agendaStep(booking, hasTeam, NOW)).toEqual({ step, isDue });
  });
});
