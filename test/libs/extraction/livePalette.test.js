import * as fc from 'fast-check';
import { getUpdateIntervalsMs, playFrames } from '../../../benchmark/support/playback';
import { formatClusterHex } from '../../../src/libs/extraction/clusters';
import { updateLivePalette } from '../../../src/libs/extraction/livePalette';
import { createSolidImage, createStripedImage } from '../../support/images';
import { colorCountArbitrary, createImageArbitrary } from './arbitraries';

const RED = '#CC3333';
const GREEN = '#33AA55';
const BLUE = '#336699';
const GREY = '#808080';
const PINK = '#FF2D95';

const createFrame = (widthsByHex) => createStripedImage(widthsByHex, 1);
const createGreyFrame = (hex) => createFrame({ [hex]: 50, [RED]: 30, [BLUE]: 20 });

function startPalette(frame, colorCount = 3) {
  return updateLivePalette(null, frame, { colorCount, timestampMs: 0 });
}

// Shows `firstFrame` once, then `nextFrame` every 100 ms for `durationMs`.
function playChange(firstFrame, nextFrame, durationMs, colorCount = 3) {
  return playFrames([firstFrame, ...Array(durationMs / 100).fill(nextFrame)], { colorCount });
}

describe('first frame', () => {
  test('shows the exact colours, largest first', () => {
    const { swatches } = startPalette(createFrame({ [RED]: 20, [GREEN]: 50, [BLUE]: 30 }));
    expect(swatches).toEqual([GREEN, BLUE, RED]);
  });

  test.each([
    ['a plain wall', '#E8E2D5'],
    ['a black frame', '#000000']
  ])('fills every swatch from %s', (_, hex) => {
    expect(startPalette(createSolidImage(hex), 8).swatches).toEqual(Array(8).fill(hex));
  });

  test('rejects a colorCount outside 3 to 8', () => {
    expect(() => startPalette(createSolidImage(GREY), 9)).toThrow(RangeError);
  });
});

describe('smoothing', () => {
  function getSmoothedWeight(timestampMs) {
    const state = startPalette(createFrame({ [RED]: 50, [GREEN]: 30, [BLUE]: 20 }));
    const frame = createFrame({ [RED]: 60, [GREEN]: 20, [BLUE]: 20 });
    return updateLivePalette(state, frame, { colorCount: 3, timestampMs }).slots[0].cluster.weight;
  }

  test('keeps 0.8 of the previous value after 100 ms', () => {
    expect(getSmoothedWeight(100)).toBeCloseTo(0.8 * 0.5 + 0.2 * 0.6, 6);
  });

  test('keeps 0.8 cubed after 300 ms', () => {
    expect(getSmoothedWeight(300)).toBeCloseTo(0.512 * 0.5 + 0.488 * 0.6, 6);
  });

  test('is skipped for a centroid that moves to another object', () => {
    const state = startPalette(createFrame({ [GREY]: 65, [BLUE]: 30, [RED]: 5 }));
    const frame = createFrame({ [GREY]: 65, [BLUE]: 30, [PINK]: 5 });
    const { slots } = updateLivePalette(state, frame, { colorCount: 3, timestampMs: 100 });
    expect(formatClusterHex(slots[2].cluster)).toBe(PINK);
  });

  test('hides a change of ΔE 6 that lasts one frame', () => {
    const frames = Array(30).fill(createGreyFrame(GREY));
    frames[15] = createGreyFrame('#909090');
    expect(getUpdateIntervalsMs(playFrames(frames, { colorCount: 3 }))).toEqual([]);
  });
});

describe('bar updates', () => {
  test('a change under ΔE 3 keeps the same swatches array', () => {
    const states = playChange(createGreyFrame(GREY), createGreyFrame('#878787'), 3000);
    expect(states.at(-1).swatches).toBe(states[0].swatches);
  });

  test('a change over ΔE 3 updates only that swatch', () => {
    const states = playChange(createGreyFrame(GREY), createGreyFrame('#8A8A8A'), 1000);
    expect(states.at(-1).swatches).toEqual(['#898989', RED, BLUE]);
  });

  test('a size-weighted change under ΔE 5 waits for one second', () => {
    const states = playChange(createGreyFrame(GREY), createGreyFrame('#949494'), 1000);
    expect(getUpdateIntervalsMs(states)).toEqual([1000]);
  });

  test('a size-weighted change over ΔE 5 does not wait', () => {
    const states = playChange(createGreyFrame(GREY), createGreyFrame('#A4A4A4'), 200);
    expect(getUpdateIntervalsMs(states)).toEqual([200]);
  });

  test.each([
    [2, [RED, GREEN, BLUE]],
    [4, [GREEN, RED, BLUE]]
  ])('a lead of %i%% of the pixels gives the order %j', (lead, expectedSwatches) => {
    const firstFrame = createFrame({ [RED]: 42, [GREEN]: 38, [BLUE]: 20 });
    const nextFrame = createFrame({ [RED]: 40 - lead / 2, [GREEN]: 40 + lead / 2, [BLUE]: 20 });
    expect(playChange(firstFrame, nextFrame, 3000).at(-1).swatches).toEqual(expectedSwatches);
  });

  test('swatches within ΔE 3 of each other do not swap', () => {
    const firstFrame = createFrame({ '#7E7E7E': 50, '#828282': 30, [BLUE]: 20 });
    const nextFrame = createFrame({ '#7E7E7E': 30, '#828282': 50, [BLUE]: 20 });
    expect(getUpdateIntervalsMs(playChange(firstFrame, nextFrame, 3000))).toEqual([]);
  });
});

describe('relocation', () => {
  test('a redundant centroid moves to a small vivid accent', () => {
    const firstFrame = createFrame({ '#7C7C7C': 35, '#848484': 35, [RED]: 30 });
    const nextFrame = createFrame({ '#7C7C7C': 34, '#848484': 34, [RED]: 30, [PINK]: 2 });
    expect(playChange(firstFrame, nextFrame, 1000).at(-1).swatches).toContain(PINK);
  });

  test('colours that leave the scene leave the bar', () => {
    const firstFrame = createFrame({ [GREY]: 88, [RED]: 4, [GREEN]: 4, [BLUE]: 4 });
    const states = playChange(firstFrame, createSolidImage(GREY), 1000, 5);
    expect(states.at(-1).swatches).toEqual(Array(5).fill(GREY));
  });

  test('at most one centroid moves in a frame', () => {
    const firstFrame = createFrame({ [GREY]: 90, [RED]: 5, [BLUE]: 5 });
    const options = { colorCount: 3, timestampMs: 1000 };
    const state = updateLivePalette(startPalette(firstFrame), createSolidImage(GREY), options);
    expect(state.swatches.filter((hex) => hex === GREY)).toHaveLength(2);
  });
});

describe('restart', () => {
  const scene = createFrame({ [RED]: 50, [GREEN]: 30, [BLUE]: 20 });

  test('a cut from a wall shows the scene at once, without smoothing', () => {
    expect(playChange(createSolidImage(GREY), scene, 100).at(-1).swatches).toEqual([
      RED,
      GREEN,
      BLUE
    ]);
  });

  test('a cut to black keeps no colour of the scene', () => {
    const states = playChange(scene, createSolidImage('#000000'), 100);
    expect(states.at(-1).swatches).toEqual(Array(3).fill('#000000'));
  });

  test('a large shift of a small cluster is not a cut', () => {
    const firstFrame = createFrame({ [GREY]: 65, [BLUE]: 30, [RED]: 5 });
    const states = playChange(firstFrame, createFrame({ [GREY]: 65, [BLUE]: 30, [PINK]: 5 }), 100);
    expect(states[1].swatches).toBe(states[0].swatches);
  });

  test('a new colorCount applies at once', () => {
    const state = updateLivePalette(startPalette(scene), scene, {
      colorCount: 6,
      timestampMs: 100
    });
    expect(state.swatches).toEqual(startPalette(scene, 6).swatches);
  });

  test('a clock that moves backwards does not block updates', () => {
    const options = { colorCount: 3, timestampMs: -60_000 };
    const state = updateLivePalette(
      startPalette(createGreyFrame(GREY)),
      createGreyFrame('#909090'),
      options
    );
    expect(state.swatches).toEqual(['#909090', RED, BLUE]);
  });
});

describe('for any sequence of frames', () => {
  const stepArbitrary = fc.record({
    frame: createImageArbitrary(),
    repeatCount: fc.integer({ min: 1, max: 3 }),
    elapsedMs: fc.nat(1500)
  });

  function assertEachUpdate(checkUpdate) {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 5 });
    fc.assert(
      fc.property(stepsArbitrary, colorCountArbitrary, (steps, colorCount) => {
        const repeatedSteps = steps.flatMap((step) => Array(step.repeatCount).fill(step));
        repeatedSteps.reduce(
          (previousState, { frame, elapsedMs }) => {
            const options = { colorCount, timestampMs: previousState.timestampMs + elapsedMs };
            const snapshot = JSON.stringify(previousState);
            const state = updateLivePalette(previousState, frame, options);
            checkUpdate({ previousState, snapshot, state, colorCount });
            return state;
          },
          startPalette(steps[0].frame, colorCount)
        );
      }),
      { numRuns: 40 }
    );
  }

  test('the bar has exactly colorCount HEX values', () => {
    assertEachUpdate(({ state, colorCount }) => {
      expect(state.swatches).toEqual(
        Array(colorCount).fill(expect.stringMatching(/^#[0-9A-F]{6}$/))
      );
    });
  });

  test('the swatches array is new exactly when its contents changed', () => {
    assertEachUpdate(({ previousState, state }) => {
      const hasSameContents = state.swatches.join() === previousState.swatches.join();
      expect(state.swatches === previousState.swatches).toBe(hasSameContents);
    });
  });

  test('the previous state is not modified', () => {
    assertEachUpdate(({ previousState, snapshot }) => {
      expect(JSON.stringify(previousState)).toBe(snapshot);
    });
  });
});
