const FIRST_RETRY_MS = 1000;
export const LONGEST_WAIT_MS = 60_000;

/** The jitter keeps a fleet from returning all at once after an outage. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

interface Work {
  task(): Promise<unknown>;
  /** Called when the lane has nothing more to run. */
  onIdle(): void;
  /** Whether a run that the timer calls for is worth making. */
  isDue(): boolean;
}

/** Runs a task one at a time, once more if asked meanwhile, and with backoff after a failure. */
export class Lane {
  /** What the last run threw. */
  error?: unknown;
  private failures = 0;
  private running?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private isWanted = false;
  private isStopped = false;

  constructor(private readonly work: Work) {}

  /** It never rejects. */
  async run() {
    if (this.isStopped) return;
    this.isWanted = true;
    await (this.running ??= this.runWhileWanted());
  }

  runAfter(delayMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.work.isDue() && this.run(), delayMs);
  }

  stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWhileWanted() {
    clearTimeout(this.timer);
    do {
      this.isWanted = false;
      this.error = await this.work.task().then(
        () => undefined,
        (error: unknown) => error,
      );
      this.failures = this.error ? this.failures + 1 : 0;
    } while (this.isWanted && !this.isStopped);
    this.running = undefined;
    if (this.isStopped) return;
    if (this.error) this.runAfter(backoffMs(this.failures));
    this.work.onIdle();
  }
}
