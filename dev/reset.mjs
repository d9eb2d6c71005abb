import { rmSync } from 'node:fs';

rmSync('.run/demo-vine-mesterul', { recursive: true, force: true });
console.log('The demo data is cleared. The next `npm start` seeds it afresh.');
