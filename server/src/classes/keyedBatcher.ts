interface QueuedCall<Input, Output> {
  input: Input;
  resolve(output: Promise<Output | undefined>): void;
}

/**
 * Returns a function that keeps one `runBatch` in flight per key. The first call
 * runs at once, and calls that arrive meanwhile form the next batch, in call
 * order. Each call resolves to the output at the index of its input.
 */
export const createKeyedBatcher = <Input, Output>(
  maxBatchSize: number,
  runBatch: (key: string, inputs: Input[]) => Promise<Output[]>,
): ((key: string, input: Input) => Promise<Output | undefined>) => {
  const queues = new Map<string, QueuedCall<Input, Output>[]>();

  const drainQueue = async (
    key: string,
    queue: QueuedCall<Input, Output>[],
  ): Promise<void> => {
    queues.set(key, queue);
    while (queue.length > 0) {
      const calls = queue.splice(0, maxBatchSize);
      const batch = runBatch(
        key,
        calls.map(({input}) => input),
      );
      calls.forEach(({resolve}, index) =>
        resolve(batch.then(outputs => outputs[index])),
      );
      await Promise.allSettled([batch]);
    }
    queues.delete(key);
  };

  return (key, input) =>
    new Promise(resolve => {
      const queue = queues.get(key);
      if (queue) {
        queue.push({input, resolve});
      } else {
        drainQueue(key, [{input, resolve}]);
      }
    });
};
