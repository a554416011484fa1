const { expect } = require('@playwright/test');

/** Uses every screen of the demo library from Library, and calls `onScreen(name)` on each. */
async function visitAllScreens(app, onScreen) {
  await onScreen('Library');

  await app.tapButton('Settings');
  await onScreen('Settings');

  await app.tapButton('Back', 'Camera');
  await expect(app.getText('Live')).toBeVisible();
  await app.tapButton('Shutter');
  await expect(app.getText('Reference saved')).toBeVisible();
  await onScreen('Live Camera');

  await app.tapButton('References');
  await onScreen('References');

  await app.page.getByRole('button', { name: 'Reference photo, ' }).first().tap();
  await app.tapButton('Auto Extract');
  await expect(app.getButton('Clear')).toBeVisible();
  await onScreen('Photo Sampler');

  await app.tapButton(
    'Save as Palette',
    'Save',
    'Palette menu',
    'Share as a file',
    'Adobe Swatch Exchange'
  );
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await onScreen('Palette Detail');

  await app.tapButton('Add colour');
  await onScreen('Colour Editor');
  await app.tapButton('Done', 'Back');
}

module.exports = { visitAllScreens };
