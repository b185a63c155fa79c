const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

export function getRetryDelay(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Resolves to the delay before the next run, or to `null` to wait for `trigger`. */
type LoopTask = (signal: AbortSignal) => Promise<number | null>;

/** Runs a task on demand, never twice at once, with exponential backoff after a failure. */
export class RetryLoop {
  private currentRun: Promise<void> | null = null;
  private controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isTriggered = false;
  private isStopped = false;

  constructor(private readonly task: LoopTask) {}

  /** Runs the task now, or once more after the current run. */
  trigger(): void {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.isTriggered = true;
    this.currentRun ??= this.runWhileTriggered();
  }

  /** Abandons the current run, whose request may hang on a dead connection, and starts over. */
  restart(): void {
    this.controller.abort();
    this.failureCount = 0;
    this.trigger();
  }

  /** Resolves when the task no longer runs. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.isTriggered = false;
    clearTimeout(this.timer);
    this.controller.abort();
    await this.currentRun;
  }

  private async runWhileTriggered(): Promise<void> {
    let delayMs: number | null = null;
    // Lets `trigger` assign `currentRun` before the task can call it again.
    await Promise.resolve();
    while (this.isTriggered) {
      this.isTriggered = false;
      this.controller = new AbortController();
      try {
        delayMs = await this.task(this.controller.signal);
        this.failureCount = 0;
      } catch {
        delayMs = getRetryDelay(++this.failureCount);
      }
    }
    this.currentRun = null;
    if (delayMs !== null && !this.isStopped) this.timer = setTimeout(() => this.trigger(), delayMs);
  }
}
