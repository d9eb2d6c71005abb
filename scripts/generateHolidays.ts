import { millisecondsInDay } from 'date-fns/constants';
import { shiftDay } from '@/utils/romanianTime';
import { range, uniq } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './gateways';
import { downloadSources, sourcePath } from './sources';

type Calendar = { getHolidays(year: number): { date: string; type: string; start: Date; end: Date }[] };

const YEARS_AHEAD = 20;

downloadSources(['date-holidays@3.39.2']);
const Holidays = createRequire(sourcePath('.'))('date-holidays') as new (country: string) => Calendar;
const romania = new Holidays('RO');

const thisYear = new Date().getFullYear();
const lines = range(thisYear, thisYear + YEARS_AHEAD + 1).map((year) => {
  const legal = romania.getHolidays(year).filter(({ type }) => type === 'public');
  // The New Year is one holiday of two days.
  const days = legal.flatMap(({ date, start, end }) =>
    range(Math.round((end.getTime() - start.getTime()) / millisecondsInDay)).map((day) =>
      shiftDay(date.slice(0, 10), day),
    ),
  );
  return uniq(days)
    .map((day) => `"${day}"`)
    .join();
});

writeFileSync(path.join(ROOT, 'assets/holidays.json'), `[${lines.join(',\n')}]\n`);
