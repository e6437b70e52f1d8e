const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Calls `retry` after an exponentially growing, jittered delay. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    clearTimeout(this.timer);
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.attemptCount++, MAX_DELAY_MS);
    this.timer = setTimeout(this.retry, delayMs * (0.5 + Math.random() / 2));
  }

  reset(): void {
    clearTimeout(this.timer);
    this.attemptCount = 0;
  }
}

/** Runs tasks one at a time, in the order given. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}

/** Returns a function that runs `task` under `mutex`. Calls made while a run is still waiting share that run. */
export function coalesceCalls(task: () => Promise<void>, mutex = new Mutex()): () => Promise<void> {
  let waitingRun: Promise<void> | undefined;
  return () =>
    (waitingRun ??= mutex.run(() => {
      waitingRun = undefined;
      return task();
    }));
}
