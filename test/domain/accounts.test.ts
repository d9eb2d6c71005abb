import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { readCode } from '@/domain/accounts/schema';
import { formatIdentifier, identifierField } from '@/domain/accounts/identifiers';
import { addCode, guessCode, NO_CODES } from '@/domain/accounts/oneTimeCodes';
import { speaksOfDanger } from '@/domain/safety/dangerWords';
import { legalText } from '@/domain/legal/texts';
import phones from '../fixtures/phones.json';

const START = new Date('2027-01-07T10:00Z');

test('every way of writing a mobile number or an address gives one identifier', () => {
  const identifier = identifierField();
  for (const { typed, e164 } of phones.filter(({ kind }) => kind === 'mobile'))
    expect(identifier.validateSync(typed)).toBe(e164);
  for (const typed of [
    ' Ana.Pop@Example.RO\n',
    'mailto:ana.pop@example.ro',
    '\u202aana.pop＠example.ro\u202c',
  ])
    expect(identifier.validateSync(typed)).toBe('ana.pop@example.ro');
  expect(formatIdentifier('+40722123456@example.ro')).toBe('+40722123456@example.ro');
});

test.each([
  ['', 'required'],
  ['ana', 'identifier'],
  ['ana@gmail', 'email'],
  ['ana..pop@example.ro', 'email'],
  ['ana@example.ro, ion@example.ro', 'email'],
  [`${'a'.repeat(250)}@example.ro`, 'email'],
  ['0264 123 456', 'landline'],
  ['0722 123 45', 'mobile'],
  ['0900 123 456', 'mobile'],
  ['069 123 456', 'noSmsThere'],
])('%j is no identifier', (typed, cause) => {
  expect(() => identifierField().validateSync(typed)).toThrow(`.${cause}"`);
});

test.each([
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['012345 este codul dvs. Vine Mesterul. Este valabil 10 minute.', '012345'],
  ['Valid for 10 minutes: 012345', '012345'],
  ['01a2', '012'],
  ['0123456', '0123456'],
])('%j is read as the code %s', (typed, code) => {
  expect(readCode(typed)).toBe(code);
});

test('in any sequence, five codes go out an hour, and only the newest works: once, in time, within five guesses', () => {
  const step = fc.record({
    minutes: fc.constantFrom(0, 0, 0, 0, 1, 9, 10, 30),
    action: fc.constantFrom('send', 'send', 'newest', 'older', 'wrong', 'wrong', 'wrong', 'wrong'),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 120, size: 'max' }), (steps) => {
      const codes: { hash: string; minute: number; wrong: number; isSpent: boolean }[] = [];
      let history = NO_CODES;
      let minute = 0;
      steps.forEach(({ minutes, action }, index) => {
        minute += minutes;
        const now = addMinutes(START, minute);
        if (action === 'send') {
          const outcome = addCode(history, `code ${index}`, now);
          expect(!outcome.refused).toBe(codes.filter((code) => code.minute > minute - 60).length < 5);
          if (!outcome.refused) codes.push({ hash: `code ${index}`, minute, wrong: 0, isSpent: false });
          history = outcome.history;
          return;
        }
        const newest = codes.at(-1);
        const hash = { newest: newest?.hash, older: history.sent.at(-2)?.hash, wrong: 'wrong' }[action];
        if (!newest || !hash) return;
        const { refused, history: next } = guessCode(
          history,
          { hash, attempt: `attempt ${index}`, caller: 'one' },
          now,
        );
        history = next;
        if (refused?.reason === 'code_delayed') return;
        const isLive =
          !newest.isSpent &&
          newest.wrong < 5 &&
          minute < Math.max(newest.minute + 10, (codes.at(-5)?.minute ?? -60) + 60);
        expect(!refused).toBe(action === 'newest' && isLive);
        newest.isSpent ||= !refused;
        newest.wrong += Number(action === 'wrong');
      });
    }),
  );
});

test('from the tenth failure in a row the wait doubles, but never passes an hour', () => {
  const waitAfter = (failures: number) => {
    const { history } = addCode(
      {
        sent: [],
        guessers: [
          { caller: 'one', failures: failures - 1, waitUntil: null, codeHash: 'older', wrongGuesses: 5 },
        ],
      },
      'right',
      START,
    );
    const failed = guessCode(history, { hash: 'wrong', attempt: 'a', caller: 'one' }, START).history;
    return guessCode(failed, { hash: 'right', attempt: 'a', caller: 'one' }, START).refused?.values?.count;
  };
  expect([9, 10, 11, 12, 15, 16, 5000].map(waitAfter)).toEqual([undefined, 1, 2, 4, 32, 60, 60]);
});

test('however many callers guess, a code is tried 50 times at most, and nine of them cannot keep its owner out', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), (callers) => {
      let { history } = addCode(NO_CODES, 'right', START);
      for (let guess = 0; guess < callers * 8; guess++)
        ({ history } = guessCode(
          history,
          { hash: 'wrong', attempt: 'a', caller: `${guess % callers}` },
          START,
        ));
      expect(history.sent[0].wrongGuesses).toBe(Math.min(50, callers * 5));
      expect(!guessCode(history, { hash: 'right', attempt: 'b', caller: 'owner' }, START).refused).toBe(
        callers < 10,
      );
    }),
  );
});

test.each([
  ['Miroase a GAZ în bucătărie', true],
  ['priza scoate scantei', true],
  ['Tabloul fumegă', true],
  ['miroase puternic a plastic ars', true],
  ['sună detectorul de monoxid', true],
  ['Am inundat vecinii', true],
  ['There is a burning smell from the socket', true],
  ['Smoke from the boiler', true],
  ['Irigații pentru gazon, lângă magazin', false],
  ['Robinetul picură și nu avem curent', false],
  ['The gasket in the fireplace room leaks', false],
])('%j speaks of danger: %s', (text, expected) => {
  expect(speaksOfDanger(text)).toBe(expected);
});

test.each(['ro', 'en'] as const)('the legal texts name the operator in %s', (language) => {
  const operator = {
    name: 'Exemplu SRL',
    address: 'Str. Unu',
    registration: 'J1/2/2027',
    email: 'a@example.ro',
  };
  for (const page of ['terms', 'privacy'] as const) {
    const text = JSON.stringify(legalText(page, language, operator).sections);
    for (const detail of Object.values(operator)) expect(text).toContain(detail);
    expect(text).not.toContain('{{');
  }
});
