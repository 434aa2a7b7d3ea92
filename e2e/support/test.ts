import { test as base, expect } from '@playwright/test';
import { fingerprint } from '../../src/app/models/bank/question';
import { serve } from '../../tools/static-server';
import { App } from './app';
import { WWW } from './content';

/** Runs in the page, so that a test meets the same questions every time. */
function seedChance(seed) {
  let state = seed + 1;
  Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Every test runs on a controlled clock and seeded chance, and fails on a console error, an Ionic warning or a request to another origin. */
export const test = base.extend({
  /** Where the clock starts. It then runs, and `page.clock` can move it. */
  now: ['2027-01-05T10:00:00+01:00', { option: true }],
  /** Console errors that the test causes on purpose. */
  expectedErrors: [null, { option: true }],

  server: async ({ browserName: _ }, use) => {
    const server = await serve(WWW);
    await use(server);
    await server.close();
  },

  app: async ({ context, page, server, now, expectedErrors }, use, testInfo) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('console', (message) => {
      // Chromium asks for a favicon on the quiet page.
      if (message.location().url.endsWith('/favicon.ico')) return;
      if (message.type() === 'error' || message.text().includes('[Ionic'))
        faults.push(`${message.text()} ${message.location().url}`);
    });
    context.on('request', (request) => {
      const isForeign = /^(http|ws)/.test(request.url()) && !request.url().startsWith(server.url);
      if (isForeign) faults.push(`Request to ${request.url()}`);
    });
    await context.addInitScript(seedChance, fingerprint(testInfo.title) + testInfo.repeatEachIndex);
    await context.clock.install({ time: new Date(now) });
    await use(new App(page, server.url));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});

export { expect };
