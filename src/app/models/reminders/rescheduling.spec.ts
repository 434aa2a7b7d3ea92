import { expect, it } from 'vitest';
import { rescheduling } from './rescheduling';

const on = (id, change = {}) => ({ id, title: 'Title', body: 'Body', at: new Date(2027, 0, id, 19), ...change });
const HELD = [on(5), on(6)];

it.each([
  ['leaves an unchanged plan alone', {}, [], []],
  ['cancels only what the plan dropped', { plan: [on(6), on(7)] }, [5], [7]],
  ['replaces a new text without cancelling', { plan: [on(5, { body: 'Other' }), on(6)] }, [], [5]],
  ['replaces a new time without cancelling', { plan: [on(5), on(6, { at: new Date(2027, 0, 6, 8) })] }, [], [6]],
  ['schedules again what the system lost', { pendingIds: [6] }, [], [5]],
  ['trusts nothing from before this start', { scheduled: [], pendingIds: [4, 5, 6] }, [4], [5, 6]],
  ['keeps nothing once denied', { permission: 'denied' }, [5, 6], []],
  ['keeps nothing on a blocked channel', { permission: 'blocked' }, [5, 6], []],
  ['schedules nothing before asking', { permission: 'prompt', pendingIds: [], scheduled: [] }, [], []],
])('%s', (_, change, cancelled, scheduled) => {
  const steps = rescheduling({ permission: 'granted', plan: HELD, pendingIds: [5, 6], scheduled: HELD, ...change });
  expect([steps.cancel, steps.schedule.map(({ id }) => id)]).toEqual([cancelled, scheduled]);
});
