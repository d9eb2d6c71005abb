import { writeFileSync } from 'node:fs';
import path from 'node:path';
import world from 'libphonenumber-js/metadata.max.json';
import { ROOT } from './gateways';

// Romania's part of the library's numbering plans: under 1 kB of some 150.
const plan = {
  version: world.version,
  country_calling_codes: { 40: ['RO'] },
  countries: { RO: world.countries.RO },
  nonGeographic: {},
};

writeFileSync(path.join(ROOT, 'assets/phone-plan.json'), `${JSON.stringify(plan)}\n`);
