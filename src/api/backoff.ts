const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns an exponential delay for `failureCount` (from 1), with jitter so that phones do not retry together. */
export const getRetryDelayMs = (failureCount: number): number => {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
};
