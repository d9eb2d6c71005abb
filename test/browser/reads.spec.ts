import { addLongLists } from '../support/longLists';
import { expect, test } from './support/test';
import { PROBE, ROLES, take, TOURS } from './support/tour';
import { watchTraffic } from './support/traffic';

/** Twice a page. Only favourites and one request's applications are read whole, to be counted and sorted. */
const ROWS = 40;

/** For a whole tour, as a query may start just after its screen is drawn. Only a new phone's blocks are read twice. */
const BUDGETS = { household: { queries: 21, reads: 184 }, installer: { queries: 15, reads: 91 } };

test('no screen reads more of its list than it needs, or anything for each row', async ({ openApp }) => {
  const accounts = await addLongLists(ROWS);
  for (const role of ROLES) {
    const page = await openApp(accounts[role], { path: 'about:blank' });
    await page.addInitScript(PROBE);
    const traffic = await watchTraffic(page);
    await page.goto('/');
    for (const step of TOURS[role]) await take(page, step);

    const { queries, reads, repeated } = await traffic.cost();
    expect
      .soft(queries, `${role}'s queries, with these repeated: [${repeated}]`)
      .toBeLessThanOrEqual(BUDGETS[role].queries);
    expect.soft(reads, `${role}'s reads`).toBeLessThanOrEqual(BUDGETS[role].reads);
    expect(reads, 'the probe sees the rows').toBeGreaterThan(queries + ROWS);
    await page.close();
  }
});
