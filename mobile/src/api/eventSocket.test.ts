import { createFakeSocket } from '@test/fakePartnerServices';

import { subscribeToEvents } from './eventSocket';

const ABNORMAL_CLOSE = { code: 1006 };

function subscribe() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const options = {
    connect: jest.fn(createFakeSocket),
    onEvent: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const unsubscribe = subscribeToEvents(options);
  const getSocket = () => options.connect.mock.results.at(-1).value;

  /** Drops the connection, and returns the milliseconds until the next one. */
  function measureRetryDelay() {
    const startTime = Date.now();
    getSocket().onclose(ABNORMAL_CLOSE);
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }
  return { ...options, unsubscribe, getSocket, measureRetryDelay };
}

afterEach(() => jest.restoreAllMocks());

test('the retry delay doubles up to 30 seconds', () => {
  const { measureRetryDelay } = subscribe();

  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a message resets the retry delay', () => {
  const { getSocket, measureRetryDelay } = subscribe();
  measureRetryDelay();

  getSocket().onmessage({ data: '{"type":"resync"}' });

  expect(measureRetryDelay()).toBe(1000);
});

test('a refused token is reported and not retried', () => {
  const { connect, getSocket, onUnauthorized } = subscribe();

  getSocket().onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(connect).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending retry', () => {
  const { connect, getSocket, unsubscribe } = subscribe();
  getSocket().onclose(ABNORMAL_CLOSE);

  unsubscribe();
  jest.runAllTimers();

  expect(connect).toHaveBeenCalledTimes(1);
});
