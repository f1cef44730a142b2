import { LiveConnection } from './live-connection.ts';

const ABNORMAL_CLOSE_CODE = 1006;

let sockets;
beforeEach(() => {
  sockets = [];
  const platform = {
    serverUrl: 'https://school.example',
    openSocket() {
      sockets.push({ close() {} });
      return sockets.at(-1);
    },
  };
  new LiveConnection(platform, {}, 'profile-id').connect();
});
afterEach(() => jest.restoreAllMocks());

/** Closes the current socket and returns the milliseconds until the next one opens. */
function measureReconnectDelay() {
  const socketCount = sockets.length;
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: ABNORMAL_CLOSE_CODE });
  jest.advanceTimersToNextTimer();
  expect(sockets).toHaveLength(socketCount + 1);
  return Date.now() - closedAt;
}

test.each([
  [0, 500],
  [0.5, 750],
  [1, 1000],
])('a random value of %d delays the first reconnect by %d ms', (randomValue, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  expect(measureReconnectDelay()).toBe(expectedDelayMs);
});

test('the longest delay doubles with each failure, up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelay);
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('an event from the server resets the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  measureReconnectDelay();
  sockets.at(-1).onmessage({ data: JSON.stringify({ type: 'ready', recentTopics: [] }) });
  expect(measureReconnectDelay()).toBe(1000);
});
