import * as fc from 'fast-check';
import { getCenterCrop, getResizeSteps, limitSize } from '../../../src/libs/image/geometry';
import { getLoupePosition } from '../../../src/libs/image/loupePosition';
import { sizeArbitrary } from '../../support/arbitraries';

test.each([
  [
    { width: 16_000, height: 3000 },
    { width: 256, height: 48 }
  ],
  [
    { width: 10_000, height: 1 },
    { width: 256, height: 1 }
  ],
  [
    { width: 100, height: 50 },
    { width: 100, height: 50 }
  ]
])('limitSize fits %j in 256 as %j', (size, expected) => {
  expect(limitSize(size, 256)).toEqual(expected);
});

test('getCenterCrop removes equal margins', () => {
  expect(getCenterCrop({ width: 1080, height: 1920 }, 0.5)).toEqual({
    x: 60,
    y: 0,
    width: 960,
    height: 1920
  });
});

test('resize steps end at the target, and none reduces by more than half', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (size, targetSize) => {
      const sizes = [size, ...getResizeSteps(size, targetSize)];
      expect(sizes.at(-1)).toEqual(targetSize);
      sizes.slice(1).forEach(({ width, height }, index) => {
        expect(
          Math.max(sizes[index].width / width, sizes[index].height / height)
        ).toBeLessThanOrEqual(2);
      });
    })
  );
});

describe('getLoupePosition', () => {
  const LOUPE_SIZE = { width: 188, height: 196 };
  const BOUNDS = { top: 4, width: 393, height: 500 };
  const pointArbitrary = fc.record({
    x: fc.integer({ min: -50, max: 450 }),
    y: fc.integer({ min: -50, max: 700 })
  });

  test('the loupe stays inside its bounds', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const { x, y } = getLoupePosition(point, LOUPE_SIZE, BOUNDS);
        return (
          x >= 0 &&
          y >= BOUNDS.top &&
          x + LOUPE_SIZE.width <= BOUNDS.width &&
          y + LOUPE_SIZE.height <= BOUNDS.height
        );
      })
    );
  });

  test('the loupe is never under the finger', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const { x, y } = getLoupePosition(point, LOUPE_SIZE, BOUNDS);
        return point.x < x || point.x > x + LOUPE_SIZE.width || point.y > y + LOUPE_SIZE.height;
      }),
      { numRuns: 1000 }
    );
  });
});
