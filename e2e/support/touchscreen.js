const STEP_COUNT = 12;
const REST_DURATION_MS = 200;

/** Resolves to the centre of `locator`, once it has stopped moving. */
async function getCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Multi-touch input through the DevTools protocol. A point is `{ x, y }` in the viewport. */
function createTouchscreen(page) {
  let sessionPromise = null;
  let currentPoints = [];

  async function dispatchTouch(type, points) {
    sessionPromise ??= page.context().newCDPSession(page);
    currentPoints = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await (await sessionPromise).send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  const touchscreen = {
    press: (...points) => dispatchTouch('touchStart', points),
    release: () => dispatchTouch('touchEnd', []),

    // Chromium takes a moving release for a fling, and suppresses the click of the next tap.
    async releaseAtRest() {
      await page.waitForTimeout(REST_DURATION_MS);
      await touchscreen.release();
    },

    async moveTo(...endPoints) {
      const startPoints = currentPoints;
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const interpolate = (start, end) => start + ((end - start) * step) / STEP_COUNT;
        const points = startPoints.map(({ x, y }, index) => ({
          x: interpolate(x, endPoints[index].x),
          y: interpolate(y, endPoints[index].y)
        }));
        await dispatchTouch('touchMove', points);
      }
    },

    async drag(startPoint, endPoint) {
      await touchscreen.press(startPoint);
      await touchscreen.moveTo(endPoint);
      await touchscreen.releaseAtRest();
    },

    async tap(point) {
      await Promise.all([touchscreen.press(point), touchscreen.release()]);
    },

    /** Sends all four events without waiting, so that a busy machine cannot separate the taps. */
    async doubleTap(point) {
      await Promise.all([touchscreen.tap(point), touchscreen.tap(point)]);
    },

    /** Spreads two fingers from `center`, zooming in by about 3 times. */
    async pinchOut({ x, y }) {
      await touchscreen.press({ x: x - 10, y }, { x: x + 10, y });
      await touchscreen.moveTo({ x: x - 130, y }, { x: x + 130, y });
      await touchscreen.releaseAtRest();
    }
  };
  return touchscreen;
}

module.exports = { createTouchscreen, getCenter };
