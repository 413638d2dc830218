import {setImmediate} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {createBatcher} from '../../src/database/batcher';

/** The key of an input such as `a1` is its letter. */
const createTestBatcher = maxConcurrentBatches => {
  const runBatch = vi.fn(async inputs =>
    inputs.map(input => input.toUpperCase()),
  );
  const call = createBatcher({
    maxBatchSize: 2,
    maxConcurrentBatches,
    getKey: input => input[0],
    runBatch,
  });
  return {call, runBatch};
};

test('concurrent calls share batches, and each gets its own output', async () => {
  const {call, runBatch} = createTestBatcher(1);

  const outputs = await Promise.all([call('a1'), call('b1'), call('a2')]);

  expect(outputs).toEqual(['A1', 'B1', 'A2']);
  expect(runBatch.mock.calls).toEqual([[['a1', 'b1']], [['a2']]]);
});

test('a slow batch delays only the calls with its keys', async () => {
  const {call, runBatch} = createTestBatcher(2);
  let finishSlowBatch;
  runBatch.mockReturnValueOnce(
    new Promise(resolve => (finishSlowBatch = resolve)),
  );
  call('a1');
  await setImmediate();

  const delayedCall = call('a2');
  await call('b1');
  finishSlowBatch(['A1']);
  await delayedCall;

  expect(runBatch.mock.calls).toEqual([[['a1']], [['b1']], [['a2']]]);
});

test('a failed batch rejects only its own calls', async () => {
  const {call, runBatch} = createTestBatcher(1);
  runBatch.mockRejectedValueOnce(new Error('connection lost'));

  const results = await Promise.allSettled([
    call('a1'),
    call('a2'),
    call('a3'),
  ]);

  expect(results).toMatchObject([
    {status: 'rejected'},
    {status: 'rejected'},
    {value: 'A3'},
  ]);
});
