import { expect, it } from 'vitest';
import { isSwitchedOn, reminderStatus } from './reminder-status';

const WORKING = { permission: 'granted', isWanted: true, hasFailed: false, scheduled: [{ id: 20270105 }] };

it.each([
  [{}, 'on', true],
  [{ scheduled: undefined }, 'on', true],
  [{ scheduled: [] }, 'idle', true],
  [{ scheduled: [{ id: 1 }] }, 'idle', true],
  [{ isWanted: false }, 'off', false],
  [{ permission: 'prompt' }, 'off', false],
  [{ hasFailed: true }, 'failed', false],
  [{ permission: 'denied', isWanted: false }, 'denied', false],
  [{ permission: 'blocked' }, 'blocked', false],
  [{ permission: 'unavailable' }, 'unavailable', false],
])('with %j the switch reads %s', (change, status, isOn) => {
  expect(reminderStatus({ ...WORKING, ...change })).toBe(status);
  expect(isSwitchedOn(status)).toBe(isOn);
});
