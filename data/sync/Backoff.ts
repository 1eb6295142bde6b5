const FIRST_DELAY_MS = 1_000;

/** Schedules retries with an exponential delay. Jitter keeps devices out of step. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly maxDelayMs: number) {}

  scheduleRetry(retry: () => void, minDelayMs = 0): void {
    const delayMs = Math.min(
      FIRST_DELAY_MS * 2 ** this.attemptCount,
      this.maxDelayMs,
    );
    this.attemptCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(
      retry,
      Math.max(delayMs * (1 + Math.random() / 2), minDelayMs),
    );
  }

  /** Cancels the scheduled retry and returns to the first delay. */
  reset(): void {
    this.attemptCount = 0;
    clearTimeout(this.timer);
  }
}
