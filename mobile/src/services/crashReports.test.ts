import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';

import { startCrashReports } from './crashReports';

const mockEnvelopes = [];

// The real SDK, with a transport that records what it would send.
jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals on import and in init, which would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope) && {},
    flush: async () => true,
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport }) };
});

const DSN = 'https://key@sentry.test/1';
const PHRASE = 'ごちそうさまでした';
const NOTE = 'dinner with your mum 7:30';
const EMAIL = 'sam@example.com';
const PERSONAL_TEXT = /ごちそう|your mum|sam@|example\.com/;
const TEXT = `${PHRASE}\n at ${NOTE}\n${EMAIL}`;

beforeEach(() => {
  mockEnvelopes.length = 0;
});

async function captureEvents(error) {
  startCrashReports(DSN)(error);
  await Sentry.flush();
  return mockEnvelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
}

function buildFailedRequest() {
  const config = { url: `/items?text=${NOTE}`, data: JSON.stringify({ text: TEXT }) };
  const response = { status: 422, data: { message: TEXT }, config };
  return new AxiosError(TEXT, AxiosError.ERR_BAD_REQUEST, config, null, response);
}

test('without a DSN the SDK is not started', () => {
  startCrashReports(undefined)(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

test('a report names the type of the error and where it was thrown', async () => {
  function throwFromKnownFunction() {
    return new RangeError('failure');
  }

  const [event] = await captureEvents(throwFromKnownFunction());

  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('RangeError');
  expect(stacktrace.frames.at(-1).function).toBe('throwFromKnownFunction');
});

test.each([
  ['an error message', () => new Error(TEXT)],
  ['the cause of an error', () => new Error('failure', { cause: new Error(TEXT) })],
  ['a thrown string', () => TEXT],
  ['a thrown object', () => ({ [PHRASE]: NOTE, message: EMAIL })],
  ['a failed request', buildFailedRequest],
])('no personal text leaves in %s', async (_, buildError) => {
  expect(await captureEvents(buildError())).toHaveLength(1);

  expect(JSON.stringify(mockEnvelopes)).not.toMatch(PERSONAL_TEXT);
});

test('no personal text leaves in breadcrumbs or the scope', async () => {
  startCrashReports(DSN);
  Sentry.addBreadcrumb({ category: 'xhr', message: NOTE, data: { url: `/coach?text=${PHRASE}` } });
  Sentry.setUser({ email: EMAIL });
  Sentry.setExtra('note', NOTE);
  Sentry.setTag('phrase', PHRASE);
  Sentry.setContext('device', { name: EMAIL });

  expect(await captureEvents(new Error('failure'))).toHaveLength(1);

  expect(JSON.stringify(mockEnvelopes)).not.toMatch(PERSONAL_TEXT);
});
