import pLimit, {type LimitFunction} from 'p-limit';

type KeyedLimit = <Result>(
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs at most `concurrency` operations per key, in call order. */
export const createKeyedLimit = (concurrency: number): KeyedLimit => {
  const queues = new Map<string, {limit: LimitFunction; callCount: number}>();
  return async (key, operation) => {
    const queue = queues.get(key) ?? {limit: pLimit(concurrency), callCount: 0};
    queues.set(key, queue);
    queue.callCount += 1;
    try {
      return await queue.limit(operation);
    } finally {
      queue.callCount -= 1;
      if (queue.callCount === 0) {
        queues.delete(key);
      }
    }
  };
};
