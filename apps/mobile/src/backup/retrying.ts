const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

export interface Retrying {
  runIn: (ms: number) => void;
  stop: () => void;
}

/** Runs a job when asked, and after a failure again and again, ever more slowly. */
export function retrying(job: () => Promise<unknown>): Retrying {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function runIn(ms: number): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      job().then(
        () => (failures = 0),
        // Spread out, so that phones do not all return to a server at one moment.
        () =>
          runIn(
            Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (1 + Math.random() / 4),
          ),
      );
    }, ms);
  }

  return {
    runIn,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
