export interface BatcherOptions<Input, Output> {
  maxBatchSize: number;
  maxConcurrentBatches: number;
  /** Inputs with the same key run in call order, and never in two batches at once. */
  getKey(input: Input): string;
  /** Resolves to one output for each input, in the same order. */
  runBatch(inputs: Input[]): Promise<Output[]>;
}

interface QueuedCall<Input, Output> {
  key: string;
  input: Input;
  resolve(output: Promise<Output | undefined>): void;
}

/**
 * Returns a function whose concurrent calls share one `runBatch`. A call waits
 * for the end of the event loop's turn, and longer only while its key or every
 * batch slot is busy.
 */
export const createBatcher = <Input, Output>({
  maxBatchSize,
  maxConcurrentBatches,
  getKey,
  runBatch,
}: BatcherOptions<Input, Output>): ((
  input: Input,
) => Promise<Output | undefined>) => {
  const queue = new Set<QueuedCall<Input, Output>>();
  const busyKeys = new Set<string>();
  let workerCount = 0;

  const takeCalls = (): QueuedCall<Input, Output>[] => {
    const calls = [...queue]
      .filter(({key}) => !busyKeys.has(key))
      .slice(0, maxBatchSize);
    calls.forEach(call => queue.delete(call));
    return calls;
  };

  const runWorker = async (): Promise<void> => {
    for (let calls = takeCalls(); calls.length > 0; calls = takeCalls()) {
      calls.forEach(({key}) => busyKeys.add(key));
      const batch = runBatch(calls.map(({input}) => input));
      calls.forEach(({resolve}, index) =>
        resolve(batch.then(outputs => outputs[index])),
      );
      await Promise.allSettled([batch]);
      calls.forEach(({key}) => busyKeys.delete(key));
    }
    workerCount -= 1;
  };

  return input =>
    new Promise(resolve => {
      queue.add({key: getKey(input), input, resolve});
      if (workerCount < maxConcurrentBatches) {
        workerCount += 1;
        setImmediate(runWorker);
      }
    });
};
