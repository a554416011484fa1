const { expect, test } = require('./support/test');

const getHexField = (app) => app.getControl('textbox', 'HEX');
const getPreview = (app) => app.page.getByRole('img', { name: /^Preview #/ });

async function enterHex(app, text) {
  await getHexField(app).fill(text);
  await getHexField(app).press('Enter');
}

/** Drags the slider `name` to `fraction` of its length. */
async function dragSlider(app, name, fraction) {
  const { x, y, width, height } = await app.getControl('slider', name).boundingBox();
  const centerY = y + height / 2;
  await app.touch.drag({ x: x + width / 2, y: centerY }, { x: x + width * fraction, y: centerY });
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tapButton('New Palette');
});

test('acceptance check 7: "abc" becomes #AABBCC and updates the preview', async ({ app }) => {
  await enterHex(app, 'abc');

  await expect(getHexField(app)).toHaveValue('#AABBCC');
  await expect(getPreview(app)).toHaveCSS('background-color', 'rgb(170, 187, 204)');
});

test('acceptance check 7: "zz1" turns the field red and keeps the colour', async ({ app }) => {
  await enterHex(app, 'abc');
  await enterHex(app, 'zz1');

  await expect(getHexField(app)).toHaveCSS('color', 'rgb(179, 38, 30)');
  await expect(getPreview(app)).toHaveCSS('background-color', 'rgb(170, 187, 204)');
});

test('acceptance check 8: the complementary of #FF0000 is #00FFFF', async ({ app }) => {
  await enterHex(app, '#FF0000');

  await expect(app.getControl('tab', 'Complementary')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getButton('Load #00FFFF')).toHaveText('#00FFFF');
});

test('six digits can be typed key by key', async ({ app }) => {
  await getHexField(app).clear();
  await getHexField(app).pressSequentially('d6a9db');

  await expect(getHexField(app)).toHaveValue('d6a9db');
  await expect(getPreview(app)).toHaveAccessibleName('Preview #D6A9DB');
});

for (const channel of ['Brightness', 'Saturation']) {
  test(`${channel} to 0 and back keeps the hue`, async ({ app }) => {
    await enterHex(app, '#00FF80');
    await app.getControl('tab', 'HSB').tap();

    await dragSlider(app, channel, -0.1);
    await expect(app.getText('0%')).toBeVisible();
    await dragSlider(app, channel, 1.1);

    await expect(getHexField(app)).toHaveValue('#00FF80');
  });
}

test('an RGB slider changes only its own channel', async ({ app }) => {
  await enterHex(app, '#D6A9DB');
  await app.getControl('tab', 'RGB').tap();

  await dragSlider(app, 'Green', -0.1);

  await expect(getHexField(app)).toHaveValue('#D600DB');
});

test('the HEX value and the relationships follow the disc during a drag', async ({ app }) => {
  const { x, y, width } = await app.getControl('slider', 'Colour disc').boundingBox();
  await app.touch.press({ x: x + width / 2, y: y + width / 2 });
  await app.touch.moveTo({ x: x + width / 2, y: y - 30 });

  await expect(getHexField(app)).toHaveValue('#FF0000');
  await expect(app.getButton('Load #00FFFF')).toBeVisible();
});
