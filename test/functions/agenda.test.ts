import { daysFromNow } from '@/dev/sampleDocuments';
import { clearData } from '@/dev/stack/clearData';
import { alertKindsOf, storedApplication } from '../support/applications';
import { agendaOf, COMPANY } from '../support/agenda';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { jobIn, type Cast } from '../support/jobStates';
import { collectionsHolding } from '../support/storedText';

let cast: Cast;
let agenda: ReturnType<typeof agendaOf>;

beforeEach(async () => {
  await clearData();
  const [household, installer, rival] = await Promise.all([addUser(), addInstaller(COMPANY), addInstaller()]);
  cast = { household, installer, rival };
  agenda = agendaOf(installer);
});

const visitOf = async (job) => (await storedApplication(job.application)).visit;
const isTaken = async (job) => (await storedApplication(job.application)).timeTaken;
const TEN = daysFromNow(1, '10:00');
const applyUnaware = ({ id }) =>
  refusalOf(call(cast.installer, 'applyToRequest', { requestId: id, proposedAt: TEN, onlyIfFree: true }));

describe('appointments and time off', () => {
  test('an entry is stored clean, once however often it is sent', async () => {
    const typed = {
      title: '  Kitchen   tap ',
      phone: '0722 000 333',
      address: 'Str. Horea\nnr. 12',
      more: 1,
    };
    await agenda.save(typed);
    await agenda.save(typed);
    expect((await agenda.stored()).entries).toEqual([
      {
        id: 'tap',
        kind: 'appointment',
        title: 'Kitchen tap',
        phone: '+40722000333',
        address: 'Str. Horea nr. 12',
        technicianId: null,
        start: daysFromNow(1, '09:00'),
        end: daysFromNow(1, '11:00'),
      },
    ]);
  });

  test.each(['appointment', 'time_off'])('%s takes an offered time, and gives it back', async (kind) => {
    const [applied, open] = [await jobIn('applied', cast), await jobIn('open', cast)];
    await agenda.save({ kind });
    expect([await isTaken(applied), await applyUnaware(open)]).toEqual([true, 'time_just_taken']);
    expect(await alertKindsOf(cast.installer)).toContain('new_time_needed');

    await agenda.change('remove_entry', { id: 'tap' });
    expect([await isTaken(applied), await applyUnaware(open)]).toEqual([false, 'not refused']);
  });

  test('a time stays taken by an appointment when the visit beside it is off', async () => {
    const [applied, booked] = [await jobIn('applied', cast), await jobIn('scheduled', cast)];
    await agenda.save();
    await booked.cancel();
    expect(await isTaken(applied)).toBe(true);
  });

  test('a time that was knowingly offered over an appointment outlasts other changes', async () => {
    await agenda.save();
    const applied = await jobIn('applied', cast);
    await agenda.save({ title: 'Two taps' });
    expect(await isTaken(applied)).toBe(false);
  });
});

describe('technicians', () => {
  test('fault: a company of six loses no offered time until all six are busy', async () => {
    await agenda.hire('Ana', 'Bogdan', 'Costel', 'Dan', 'Emil', 'Florin');
    const [waiting, open] = [await jobIn('applied', cast), await jobIn('open', cast)];
    const taken = [];
    for (let booked = 0; booked < 6; booked += 1) {
      expect((await visitOf(await jobIn('scheduled', cast))).at).toEqual(TEN);
      taken.push(await isTaken(waiting));
    }
    expect(taken).toEqual([false, false, false, false, false, true]);
    expect(await applyUnaware(open)).toBe('time_just_taken');

    await agenda.hire('Gelu');
    expect([await isTaken(waiting), await applyUnaware(open)]).toEqual([false, 'not refused']);
    await agenda.change('remove_technician', { id: 'Gelu' });
    expect(await isTaken(waiting)).toBe(true);
  });

  test('of three acceptances at one moment, two technicians keep two', async () => {
    await agenda.hire('Sorin', 'Dan');
    const jobs = [await jobIn('applied', cast), await jobIn('applied', cast), await jobIn('applied', cast)];
    await Promise.all(jobs.map((job) => job.accept()));
    expect((await Promise.all(jobs.map(visitOf))).filter(({ at }) => at)).toHaveLength(2);
  });

  test('one technician is booked twice only from a screen that has said so', async () => {
    await agenda.hire('Sorin', 'Dan');
    const [first, second] = [await jobIn('scheduled', cast), await jobIn('scheduled', cast)];
    const unaware = (job, name: string) => refusalOf(agenda.assign(job, name, { onlyIfFree: true }));
    expect([
      await unaware(first, 'Sorin'),
      await unaware(second, 'Sorin'),
      await unaware(second, 'Dan'),
    ]).toEqual(['not refused', 'technician_just_taken', 'not refused']);
    const moveUnaware = (time: string) =>
      refusalOf(
        call(cast.installer, 'changeVisit', {
          requestId: second.id,
          action: 'propose',
          at: daysFromNow(1, time),
          onlyIfFree: true,
        }),
      );
    expect(await moveUnaware('11:00')).toBe('not refused');

    await agenda.assign(second, 'Sorin');
    expect(await visitOf(second)).toMatchObject({ technician: { name: 'Sorin' }, proposal: null });
    expect(await moveUnaware('11:30')).toBe('time_just_taken');
  });

  test('a live visit follows a move, a new name and a removal, and a completed one keeps who came', async () => {
    await agenda.hire('Sorin', 'Dan');
    const [live, completed] = [await jobIn('scheduled-proposed', cast), await jobIn('scheduled', cast)];
    for (const job of [live, completed]) await agenda.assign(job, 'Sorin');
    await completed.complete();
    const names = async () =>
      (await Promise.all([live, completed].map(visitOf))).map((one) => one.technician?.name);

    await live.confirm(cast.installer);
    await agenda.change('save_technician', { id: 'Sorin', name: 'Sorin P.' });
    expect(await names()).toEqual(['Sorin P.', 'Sorin']);
    await agenda.change('remove_technician', { id: 'Sorin' });
    expect(await names()).toEqual([undefined, 'Sorin']);
  });

  test('whoever stops being a company is one person, and has the names back on becoming one again', async () => {
    const { installer } = cast;
    await agenda.hire('Sorin', 'Dan');
    const [booked, open] = [await jobIn('scheduled', cast), await jobIn('open', cast)];
    const tries = async () => [await refusalOf(agenda.assign(booked, 'Dan')), await applyUnaware(open)];

    await agenda.assign(booked, 'Sorin');
    await call(installer, 'saveProfile', { ...installer.profile, isCompany: false });
    expect((await storedApplication(booked.application)).visit.technician).toBeNull();
    expect(await tries()).toEqual(['technician_unknown', 'time_just_taken']);
    await call(installer, 'saveProfile', installer.profile);
    expect(await tries()).toEqual(['not refused', 'not refused']);
  });

  test('what cannot be done is refused by its cause', async () => {
    await agenda.hire('Sorin');
    const [applied, off] = [await jobIn('applied', cast), await jobIn('called_off', cast)];
    const rival = agendaOf(cast.rival);
    expect([
      await refusalOf(rival.hire('Sorin')),
      await refusalOf(rival.assign(off, null)),
      await refusalOf(agenda.assign(applied, 'Sorin')),
      await refusalOf(agenda.assign(off, 'Sorin')),
      await refusalOf(agenda.save({ technicianId: 'Dan' })),
      await refusalOf(agenda.change('save_technician', { id: 'other', name: ' șorin ' })),
      await refusalOf(agenda.change('constructor', {})),
    ]).toEqual([
      'technicians_need_company',
      'not_found',
      'visit_not_ahead',
      'visit_not_ahead',
      'technician_unknown',
      'technician_name_taken',
      'invalid_input',
    ]);
  });
});

test('the export has the agenda, and deletion leaves no customer or technician anywhere', async () => {
  await agenda.hire('Sorin', 'Dan');
  await agenda.save({ phone: '0722000333' });
  const jobs = [await jobIn('scheduled', cast), await jobIn('scheduled', cast)];
  for (const job of jobs) await agenda.assign(job, 'Sorin');
  await jobs[0].complete();
  const traces = () => collectionsHolding('Sorin', 'Kitchen tap', '722000333');
  expect(await traces()).toEqual(['agendas', 'applications']);
  expect(JSON.parse((await call(cast.installer, 'exportMyData', {})).json).agenda).toMatchObject({
    technicians: [{ name: 'Sorin' }, { name: 'Dan' }],
    entries: [{ phone: '+40722000333' }],
  });

  await call(cast.installer, 'deleteAccount', {});
  expect(await traces()).toEqual([]);
  expect((await visitOf(jobs[1])).stage).toBe('called_off');
});
