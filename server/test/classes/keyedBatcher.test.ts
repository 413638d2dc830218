import {expect, test, vi} from 'vitest';
import {createKeyedBatcher} from '../../src/classes/keyedBatcher';

test('batches the waiting calls of each key in call order', async () => {
  const runBatch = vi.fn(async (_key, inputs) =>
    inputs.map(input => input * 10),
  );
  const call = createKeyedBatcher(2, runBatch);

  const outputs = await Promise.all(['a', 'a', 'b', 'a', 'a'].map(call));

  expect(outputs).toEqual([0, 10, 20, 30, 40]);
  expect(runBatch.mock.calls).toEqual([
    ['a', [0]],
    ['b', [2]],
    ['a', [1, 3]],
    ['a', [4]],
  ]);
});

test('a failed batch rejects only its own calls', async () => {
  const runBatch = vi
    .fn(async (_key, inputs) => inputs)
    .mockRejectedValueOnce(new Error('connection lost'));
  const call = createKeyedBatcher(2, runBatch);

  const results = await Promise.allSettled([call('a', 1), call('a', 2)]);

  expect(results).toMatchObject([{status: 'rejected'}, {value: 2}]);
});
