import * as fc from 'fast-check';
import { getPixelRows } from '../../../src/libs/image/pixels';
import { createTileCache } from '../../../src/libs/image/tileCache';
import { createCoordinateBitmap } from '../../support/bitmaps';
import { createImage } from '../../support/images';

const { getPixel, ...SIZE } = createCoordinateBitmap(150, 130);

function createCache() {
  const readTile = jest.fn(async (rect) =>
    createImage(rect.width, rect.height, (x, y) => getPixel(rect.x + x, rect.y + y))
  );
  return { readTile, ...createTileCache(SIZE, readTile) };
}

test('any neighbourhood equals the same 9 × 9 pixels of the whole image', async () => {
  const image = createImage(SIZE.width, SIZE.height, getPixel);
  const { readNeighborhood } = createCache();
  await fc.assert(
    fc.asyncProperty(fc.nat(SIZE.width - 1), fc.nat(SIZE.height - 1), async (x, y) => {
      const { rows } = await readNeighborhood({ x, y });
      expect(rows).toEqual(getPixelRows(image, { x: x - 4, y: y - 4, width: 9, height: 9 }));
    })
  );
});

test('at a corner the centre is the corner pixel and the outside is empty', async () => {
  const { hex, rows } = await createCache().readNeighborhood({ x: 149, y: 129 });

  expect(hex).toBe('#958100');
  expect(rows.flat().filter(Boolean)).toHaveLength(25);
});

test('a move within a cached tile reads nothing', async () => {
  const { readNeighborhood, readTile } = createCache();
  await readNeighborhood({ x: 0, y: 0 });
  await readNeighborhood({ x: 55, y: 55 });

  expect(readTile).toHaveBeenCalledTimes(1);
});

test('a failed tile is read again', async () => {
  const { readNeighborhood, readTile } = createCache();
  readTile.mockRejectedValueOnce(new Error('Read failed'));
  await expect(readNeighborhood({ x: 1, y: 2 })).rejects.toThrow('Read failed');

  expect((await readNeighborhood({ x: 1, y: 2 })).hex).toBe('#010200');
});
