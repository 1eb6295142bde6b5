import { Backoff } from './Backoff';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function measureDelay(backoff: Backoff, minDelayMs?: number) {
  const scheduledAt = Date.now();
  backoff.scheduleRetry(() => {}, minDelayMs);
  jest.runAllTimers();
  return Date.now() - scheduledAt;
}

test('the delay doubles up to the maximum', () => {
  const backoff = new Backoff(5_000);

  const delays = Array.from({ length: 5 }, () => measureDelay(backoff));

  expect(delays).toEqual([1_000, 2_000, 4_000, 5_000, 5_000]);
});

test('a reset returns to the first delay', () => {
  const backoff = new Backoff(5_000);
  measureDelay(backoff);

  backoff.reset();

  expect(measureDelay(backoff)).toBe(1_000);
});

test("the server's Retry-After extends the delay", () => {
  expect(measureDelay(new Backoff(5_000), 60_000)).toBe(60_000);
});
