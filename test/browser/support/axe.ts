import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

declare const axe: typeof import('axe-core');

const SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds wrong with the page, a line for each rule. */
export async function violationsOn(page: Page, onlyRule?: string) {
  // Loading axe afresh for each look would take longer than the look.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(SOURCE);
  return page.evaluate(async (onlyRule) => {
    const runOnly = onlyRule ? { type: 'rule' as const, values: [onlyRule] } : undefined;
    const { violations } = await axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  }, onlyRule);
}
