import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const STACKTRACE = { frames: [{ function: 'saveExpense', lineno: 12 }] };
const EVENT: Sentry.ErrorEvent = {
  type: undefined,
  message: 'note Dinner with Mina',
  exception: { values: [{ type: 'RangeError', value: 'amount 4500', stacktrace: STACKTRACE }] },
  extra: { lat: 37.5665 },
  contexts: { os: { name: 'iOS' }, expense: { amount: '4500' } },
  request: { headers: { Authorization: 'Bearer secret' } },
  breadcrumbs: [{ data: { url: 'daytile://auth-callback?code=secret' } }],
};

async function getSentEvent(): Promise<Sentry.ErrorEvent | null | undefined> {
  createCrashReporter('https://key@sentry.example.com/1');
  return jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend?.(EVENT, {});
}

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends no amount, note, coordinate or token', async () => {
  expect(JSON.stringify(await getSentEvent())).not.toMatch(/4500|Mina|37\.5665|secret/);
});

test('sends the type and the stack of an error', async () => {
  const event = await getSentEvent();

  expect(event?.exception?.values).toEqual([{ type: 'RangeError', stacktrace: STACKTRACE }]);
});
