// Renders the app icon, adaptive icon and splash image from assets/logo.svg.
const path = require('node:path');
const sharp = require('sharp');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// `logoSize` keeps the logo inside Android's circular masks and clear of iOS's rounded corners.
const ICONS = [
  { fileName: 'icon.png', logoSize: 720, background: '#FFFFFF', channels: 3 },
  { fileName: 'adaptive-icon.png', logoSize: 500, background: TRANSPARENT, channels: 4 },
  { fileName: 'splash.png', logoSize: 800, background: TRANSPARENT, channels: 4 }
];

async function generateIcon({ fileName, logoSize, background, channels }) {
  const logo = await sharp(path.join(ASSET_DIRECTORY, 'logo.svg')).trim().toBuffer();
  const input = await sharp(logo).resize(logoSize).toBuffer();
  const canvas = sharp({
    create: { width: CANVAS_SIZE, height: CANVAS_SIZE, background, channels }
  });
  if (channels === 3) canvas.removeAlpha();
  await canvas.composite([{ input }]).toFile(path.join(ASSET_DIRECTORY, fileName));
}

ICONS.forEach(generateIcon);
