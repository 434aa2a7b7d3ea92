import { test as base, expect } from '@playwright/test';
import { serve } from '../../tools/static-server';
import { App } from './app';
import { WWW } from './content';

/** Every test runs on a controlled clock, and fails on a console error, an Ionic warning or a request to another origin. */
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

  app: async ({ context, page, server, now, expectedErrors }, use) => {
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
    await context.clock.install({ time: new Date(now) });
    await use(new App(page, server.url));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});

export { expect };
