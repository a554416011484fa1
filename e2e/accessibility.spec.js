const { expect, test } = require('./support/test');
const { visitAllScreens } = require('./support/walkthrough');

const MIN_TARGET_SIZE = 44;

/** Resolves to the visible controls, as `{ name, role, hasState, width, height }`. */
function readControls(page) {
  return page
    .locator('[tabindex="0"], button, input')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel,
        role: element.role ?? (element.tagName === 'INPUT' ? 'textbox' : null),
        hasState: element.ariaChecked !== null || element.ariaSelected !== null,
        width: element.offsetWidth,
        height: element.offsetHeight
      }))
    );
}

function createControlTest(isViolation) {
  return async ({ app, page }) => {
    await app.open('fixture=demo&scene=fig_bowl');
    await visitAllScreens(app, async (screenName) => {
      const controls = await readControls(page);
      expect(controls.length, screenName).toBeGreaterThan(3);
      expect(controls.filter(isViolation), screenName).toEqual([]);
    });
  };
}

test(
  'every control has a role, a name and, if it toggles, a state',
  createControlTest(({ name, role, hasState }) => {
    const needsState = ['switch', 'checkbox', 'radio', 'tab'].includes(role);
    return !name || !role || (needsState && !hasState);
  })
);

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  // A slider's target is its 44-point thumb, which overhangs the track that is measured here.
  test(
    'every control is at least 44 × 44 points',
    createControlTest(
      ({ role, width, height }) => role !== 'slider' && Math.min(width, height) < MIN_TARGET_SIZE
    )
  );
});

test('with Reduce Motion a sheet opens without an animation', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('fixture=demo');
  await page.evaluate(() => {
    window.animationCount = 0;
    document.addEventListener('animationstart', () => (window.animationCount += 1));
  });

  await app.tapButton('Options for Fig bowl', 'Rename');

  expect(await page.evaluate(() => window.animationCount)).toBe(0);
});
