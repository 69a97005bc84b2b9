import { test as baseTest, expect } from '@playwright/test';
import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Fails any test whose page logs an error or makes an external request. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await page.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join(' ')}`);
}

export { expect };
