import { expect, test as base } from '@playwright/test';

import { NOW } from '../test/builders';

import { Player } from './Player';

export { expect };

/** Every test also fails on a console error, or on a request that leaves the app. */
export const test = base.extend({
  async player({ page, context, baseURL }, use) {
    const faults = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (event) => faults.push(event.error().message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') faults.push(`Request to ${request.url()}`);
    });
    await context.clock.install({ time: NOW });
    await use(new Player(page));
    expect(faults).toEqual([]);
  },
});
