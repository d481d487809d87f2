import { expect, it, vi } from 'vitest';
import { createBatchLoader } from '../../src/utils/batch-loader.js';

async function loadSquares(keys: number[]) {
  return new Map(keys.map((key) => [key, key * key]));
}

it('gives each concurrent caller the value of its own key', async () => {
  const loadSquare = createBatchLoader(loadSquares);

  expect(await Promise.all([2, 3, 2].map(loadSquare))).toEqual([4, 9, 4]);
});

it('loads concurrent keys with one call', async () => {
  const loadValues = vi.fn(loadSquares);

  await Promise.all([2, 3].map(createBatchLoader(loadValues)));

  expect(loadValues.mock.calls).toEqual([[[2, 3]]]);
});

it('does not answer from a call that started before the request', async () => {
  const loadValues = vi.fn(loadSquares).mockReturnValueOnce(new Promise(() => undefined));
  const loadSquare = createBatchLoader(loadValues);
  void loadSquare(2);
  await vi.waitFor(() => expect(loadValues).toHaveBeenCalledOnce());

  expect(await loadSquare(2)).toBe(4);
});

it('loads again after a call has failed', async () => {
  const loadSquare = createBatchLoader(
    vi.fn(loadSquares).mockRejectedValueOnce(new Error('failed')),
  );
  await expect(loadSquare(2)).rejects.toThrow('failed');

  expect(await loadSquare(2)).toBe(4);
});
