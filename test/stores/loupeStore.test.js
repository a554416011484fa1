import { createLoupeStore } from '../../src/stores/loupeStore';

/** A loupe whose reads stay pending until `finishReads`. A pixel's `hex` is its x coordinate. */
function createSlowLoupe() {
  let pendingReads = [];
  const readNeighborhood = jest.fn(
    ({ x }) => new Promise((resolve) => pendingReads.push(() => resolve({ hex: x })))
  );
  const store = createLoupeStore({ readNeighborhood });

  async function finishReads() {
    const reads = pendingReads;
    pendingReads = [];
    reads.forEach((finishRead) => finishRead());
    await new Promise(setImmediate);
  }

  return { ...store.getState(), store, readNeighborhood, finishReads };
}

test('the loupe skips to the latest position after a slow read', async () => {
  const { moveLoupe, finishReads, readNeighborhood, store } = createSlowLoupe();
  for (const x of [1, 2, 3, 4]) moveLoupe({ x, y: 0 });
  await finishReads();
  await finishReads();

  expect(readNeighborhood.mock.calls.map(([pixel]) => pixel.x)).toEqual([1, 4]);
  expect(store.getState().neighborhood.hex).toBe(4);
});

test('a release gives its own pixel while an earlier read is in flight', async () => {
  const { moveLoupe, readPixel, finishReads } = createSlowLoupe();
  moveLoupe({ x: 1, y: 0 });
  const hexPromise = readPixel({ x: 9, y: 0 });
  await finishReads();

  expect(await hexPromise).toBe(9);
});

test('a read that ends after the release does not show the loupe again', async () => {
  const { moveLoupe, hideLoupe, finishReads, store } = createSlowLoupe();
  moveLoupe({ x: 1, y: 0 });
  hideLoupe();
  await finishReads();

  expect(store.getState().neighborhood).toBeNull();
});
