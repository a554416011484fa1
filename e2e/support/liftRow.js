const { expect } = require('@playwright/test');
const { getCenter } = require('./touchscreen');

// The sortable list ignores touches until it has measured its rows and positioned them absolutely.
function isRowPositioned(handleElement) {
  let row = handleElement;
  while (getComputedStyle(row).position !== 'absolute') row = row.parentElement;
  return row.querySelectorAll('[data-testid="drag-handle"]').length === 1;
}

function isRowScaled(handleElement) {
  return handleElement.getBoundingClientRect().width > handleElement.offsetWidth;
}

/** Presses the drag handle of the row at `index` until the row lifts, and resolves to that point. */
async function liftRow(app, index) {
  const handle = app.page.getByTestId('drag-handle').nth(index);
  await expect.poll(() => handle.evaluate(isRowPositioned)).toBe(true);
  const point = await getCenter(handle);
  await app.touch.press(point);
  await expect.poll(() => handle.evaluate(isRowScaled)).toBe(true);
  return point;
}

module.exports = { liftRow };
