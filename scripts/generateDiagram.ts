import { readFileSync, writeFileSync } from 'node:fs';
import { lifeCycleDiagram } from './lifeCycleDiagram';

const PAGE = 'docs/architecture.md';

writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace(/stateDiagram-v2[^`]*/, `${lifeCycleDiagram()}\n`));
