import path from 'node:path';
import { SCENE_SIZE, simulateHandHeldFrames } from '../../../benchmark/support/handHeld';
import { listImagePaths, loadSquareImage } from '../../../benchmark/support/images';
import { getUpdateIntervalsMs, playFrames } from '../../../benchmark/support/playback';
import { getPaletteError } from '../../../benchmark/support/statistics';
import { convertHexToLab, getDeltaE } from '../../../src/libs/color/lab';
import { createSolidImage } from '../../support/images';

const HOLD_SECONDS = 3;
const MAX_FRAME_COUNT = HOLD_SECONDS * 10 + 1;
const scenePaths = listImagePaths([path.join(__dirname, '../../../dev/scenes')]);

function simulateWallFrames(hex, frameCount) {
  return simulateHandHeldFrames(createSolidImage(hex, SCENE_SIZE), frameCount);
}

describe.each(scenePaths.map((scenePath) => [path.basename(scenePath), scenePath]))(
  '%s',
  (_, scenePath) => {
    let frames;

    beforeAll(async () => {
      frames = simulateHandHeldFrames(
        await loadSquareImage(scenePath, SCENE_SIZE),
        MAX_FRAME_COUNT
      );
    });

    test.each(
      [3, 5, 8].flatMap((count) => [
        [count, 10],
        [count, 3]
      ])
    )(
      'acceptance check 3: %i swatches change at most once a second at %i frames a second',
      (colorCount, framesPerSecond) => {
        const heldFrames = frames.slice(0, HOLD_SECONDS * framesPerSecond + 1);
        const states = playFrames(heldFrames, { colorCount, framesPerSecond });
        expect(getUpdateIntervalsMs(states).filter((intervalMs) => intervalMs < 1000)).toEqual([]);
      }
    );

    test.each(['#000000', '#808080'])(
      'the error 0.5 s after a cut from %s is within 20%% of a fresh extraction',
      (hex) => {
        const getFinalError = (playedFrames) =>
          getPaletteError(frames[5], playFrames(playedFrames, { colorCount: 5 }).at(-1).swatches);
        const error = getFinalError([...simulateWallFrames(hex, 3), ...frames.slice(0, 6)]);
        expect(error).toBeLessThanOrEqual(getFinalError([frames[5]]) * 1.2);
      }
    );
  }
);

// The last two colours lie on bin boundaries, so noise spreads them over eight bins.
test.each(['#000000', '#E8E2D5', '#808080', '#E0D0C0'])(
  'every swatch of a hand-held %s wall stays within ΔE 3 of it',
  (hex) => {
    const states = playFrames(simulateWallFrames(hex, MAX_FRAME_COUNT), { colorCount: 8 });
    const distances = states
      .flatMap((state) => state.swatches)
      .map((swatch) => getDeltaE(convertHexToLab(swatch), convertHexToLab(hex)));
    expect(Math.max(...distances)).toBeLessThan(3);
  }
);
